import type { Fix } from '../api/runs';
import { metresBetween, metresOffChord, speedBetween } from './geo';

/** Steps on each side of a fix that count as its neighbours. */
const NEIGHBOURS = 4;
/** How far a step may outrun its neighbours' speed. It may bank as much for the next, as timestamps are uneven. */
const LEEWAY = 1.15;
/** A fix reached and left this many times faster than its neighbours is a spike. */
const SPIKE_FACTOR = 2;
/** Over a longer step than this the pace can really change, so only the speed of a spike is cut back. */
const BRIEF_STEP_SEC = 2.5;
/** Lost signal: a silence this long, several times the usual wait, over real ground. */
const GAP = { leastSec: 20, timesUsual: 4, leastM: 40 };
/** With more time than this between fixes, or less swerve, a zigzag may be the path's own. */
const SCATTER = { mostSec: 1.5, leastM: 0.5 };

export interface JudgedFix extends Fix {
  /** The most that the athlete can have covered since the line began. */
  reachM: number;
  /** How widely the fixes around this one zigzag. */
  scatterM: number;
  /** The signal was lost on the way to this fix. */
  afterGap: boolean;
}

interface Step {
  from: Fix;
  seconds: number;
  speed: number;
  swerveM: number;
}

/** Judges each fix by the steps on both sides of it: drops spikes, limits jumps and notices lost signal. */
export class StepJudge {
  /** Fixes that wait for their later neighbours. */
  private waiting: Fix[] = [];
  private steps: Step[] = [];
  private newest: Fix | undefined;
  private passed: JudgedFix | undefined;

  copy(): StepJudge {
    return Object.assign(new StepJudge(), this, { waiting: [...this.waiting], steps: [...this.steps] });
  }

  /** Takes a fix, and gives back an earlier one if that has now been judged sound. */
  add(fix: Fix): JudgedFix | undefined {
    const from = this.newest;
    if (from) {
      // Some devices repeat a position until they have a new one, which would read as standing and then leaping.
      if (fix.lat === from.lat && fix.lng === from.lng) return undefined;
      const seconds = (fix.t - from.t) / 1_000;
      const earlier = this.steps.at(-1)?.from;
      const swerveM = earlier && seconds <= SCATTER.mostSec ? metresOffChord(from, earlier, fix) : 0;
      this.steps.push({ from, seconds, speed: metresBetween(from, fix) / seconds, swerveM });
      if (this.steps.length > 2 * NEIGHBOURS + 1) this.steps.shift();
    }
    this.newest = fix;
    this.waiting.push(fix);
    return this.waiting.length > NEIGHBOURS ? this.judgeOldest() : undefined;
  }

  /** Judges the fixes that will get no more neighbours. */
  drain(): JudgedFix[] {
    const sound: JudgedFix[] = [];
    while (this.waiting.length > 0) {
      const fix = this.judgeOldest();
      if (fix) sound.push(fix);
    }
    return sound;
  }

  /** The median of one figure over the nearby steps. An insertion sort is the quickest for so few. */
  private usual(figure: 'seconds' | 'speed' | 'swerveM'): number {
    const sorted: number[] = [];
    for (const step of this.steps) {
      const value = step[figure];
      let index = sorted.length;
      for (; index > 0 && (sorted[index - 1] ?? 0) > value; index--) sorted[index] = sorted[index - 1] ?? 0;
      sorted[index] = value;
    }
    return sorted[sorted.length >> 1] ?? 0;
  }

  private judgeOldest(): JudgedFix | undefined {
    const fix = this.waiting.shift();
    if (!fix) return undefined;
    const before = this.passed;
    const usualSpeed = this.usual('speed');
    const isLeap = (from: Fix | undefined, to: Fix | undefined): boolean =>
      !from || !to || speedBetween(from, to) > SPIKE_FACTOR * usualSpeed + 1;
    if (isLeap(before, fix) && isLeap(fix, this.waiting[0])) return undefined;

    let reachM = 0;
    let afterGap = false;
    if (before) {
      const metres = metresBetween(before, fix);
      const seconds = (fix.t - before.t) / 1_000;
      const isLongWait = seconds > GAP.leastSec;
      afterGap = isLongWait && metres > GAP.leastM && seconds > GAP.timesUsual * this.usual('seconds');
      const mostM = usualSpeed * seconds * (seconds > BRIEF_STEP_SEC ? SPIKE_FACTOR : 1);
      reachM = before.reachM + (isLongWait ? metres : LEEWAY * Math.min(metres, mostM));
    }
    const scatterM = Math.max(0, this.usual('swerveM') - SCATTER.leastM);
    this.passed = { lat: fix.lat, lng: fix.lng, t: fix.t, acc: fix.acc, reachM, scatterM, afterGap };
    return this.passed;
  }
}
