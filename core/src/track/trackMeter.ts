import type { Fix, Pause } from '../api/runs';
import { isReachable, isTrialOver, isUsable, trustedOpening } from './fixGate';
import { metresBetween, type Position } from './geo';
import { StepJudge, type JudgedFix } from './stepJudge';
import { Thinner } from './thinner';

/** A point of the measured line, with the run's totals on reaching it. */
export interface TrackPoint extends Position {
  t: number;
  distanceM: number;
  movingSec: number;
  /** How the line gets here: not at all (the start, or after a pause), as measured, or straight over lost signal. */
  link: 'none' | 'measured' | 'bridged';
}

/**
 * Measures a run one fix at a time, at a constant cost per fix. The recorder, the server and the importers all measure
 * with it, and what it gives depends only on the order of the fixes, never on how they were batched.
 */
export class TrackMeter {
  private readonly points: TrackPoint[] = [];
  /** No later fix can change this many of the points. */
  private settledCount = 0;

  private newestMs = -Infinity;
  private pausesPassed = 0;
  private pausedMs = 0;
  private distanceM = 0;
  /** The end of the line so far, and fixes that do not follow from it and may begin another. */
  private trusted: Fix | undefined;
  private held: Fix[] = [];
  private judge = new StepJudge();
  private thinner = new Thinner();
  private drawn: JudgedFix | undefined;

  constructor(private readonly startMs: number) {}

  /** `pauses` are the run's pauses so far, in order. One that has not ended has `to: Infinity`. */
  add(fix: Fix, pauses: readonly Pause[]): void {
    if (fix.t < this.startMs || fix.t <= this.newestMs || !isUsable(fix)) return;
    this.newestMs = fix.t;

    let pause = pauses[this.pausesPassed];
    for (; pause && pause.to <= fix.t; pause = pauses[++this.pausesPassed]) {
      this.finishLine();
      this.pausedMs += pause.to - pause.from;
    }
    if (pause && pause.from < fix.t) return;

    if (this.trusted && isReachable(this.trusted, fix)) {
      this.held.length = 0;
      this.follow(fix);
      return;
    }
    this.held.push(fix);
    if (isTrialOver(this.held)) this.beginLineFromHeld();
  }

  /** The line as it would be if the run ended now. It is the meter's own array, and later fixes rewrite its end. */
  track(): readonly TrackPoint[] {
    const ending = new TrackMeter(this.startMs);
    Object.assign(ending, this, { judge: this.judge.copy(), thinner: this.thinner.copy() });
    ending.finishLine();
    this.points.length = ending.settledCount;
    return this.points;
  }

  private beginLineFromHeld(): void {
    const opening = trustedOpening(this.held);
    this.held = [];
    if (opening.length === 0) return;
    this.breakLine();
    for (const fix of opening) this.follow(fix);
  }

  private finishLine(): void {
    if (!this.trusted) this.beginLineFromHeld();
    this.held = [];
    this.breakLine();
  }

  private breakLine(): void {
    for (const judged of this.judge.drain()) this.draw(this.thinner.add(judged));
    this.draw(this.thinner.drain());
    this.judge = new StepJudge();
    this.thinner = new Thinner();
    this.trusted = this.drawn = undefined;
  }

  private follow(fix: Fix): void {
    this.trusted = fix;
    const judged = this.judge.add(fix);
    if (judged) this.draw(this.thinner.add(judged));
  }

  private draw(fixes: JudgedFix[]): void {
    for (const fix of fixes) {
      const from = this.drawn;
      if (from) this.distanceM += Math.min(metresBetween(from, fix), fix.reachM - from.reachM);
      this.drawn = fix;
      this.points[this.settledCount++] = {
        lat: fix.lat,
        lng: fix.lng,
        t: fix.t,
        distanceM: this.distanceM,
        movingSec: (fix.t - this.startMs - this.pausedMs) / 1_000,
        link: !from ? 'none' : fix.afterGap ? 'bridged' : 'measured',
      };
    }
  }
}
