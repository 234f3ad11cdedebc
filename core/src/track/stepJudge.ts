import type { Fix } from '../api/runs';
import { metresBetween } from './geo';

export const K = { N: 4, CAP: 1.5, SLACK: 0.3, STEP: 10, SLOWSTEP: 15, SLOW: 0.7, OFF: 1.5 };
/** A fix reached and left this many times faster than its neighbours is a spike. */
const SPIKE_FACTOR = 2;
/** Lost signal: a silence this long, several times the usual wait, over real ground. */
const GAP = { leastSec: 20, timesUsual: 4, leastM: 40 };

export interface JudgedFix extends Fix {
  /** The most that the athlete can have covered since the line began. */
  reachM: number;
  /** The signal was lost on the way to this fix. */
  afterGap: boolean;
}

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1] ?? 0;
}

/** Judges each fix by the steps on both sides of it: drops spikes, limits jumps and notices lost signal. */
export class StepJudge {
  /** Fixes that wait for their later neighbours. */
  private waiting: Fix[] = [];
  private speeds: number[] = [];
  private waits: number[] = [];
  private newest: Fix | undefined;
  private passed: JudgedFix | undefined;

  copy(): StepJudge {
    const { waiting, speeds, waits } = this;
    return Object.assign(new StepJudge(), this, {
      waiting: [...waiting],
      speeds: [...speeds],
      waits: [...waits],
    });
  }

  /** Takes a fix, and gives back an earlier one if that has now been judged sound. */
  add(fix: Fix): JudgedFix | undefined {
    if (this.newest) {
      // Some devices repeat a position until they have a new one, which would read as standing and then leaping.
      if (fix.lat === this.newest.lat && fix.lng === this.newest.lng) return undefined;
      const seconds = (fix.t - this.newest.t) / 1_000;
      this.speeds.push(metresBetween(this.newest, fix) / seconds);
      this.waits.push(seconds);
      if (this.speeds.length > 2 * K.N + 1) {
        this.speeds.shift();
        this.waits.shift();
      }
    }
    this.newest = fix;
    this.waiting.push(fix);
    return this.waiting.length > K.N ? this.judgeOldest() : undefined;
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

  private judgeOldest(): JudgedFix | undefined {
    const fix = this.waiting.shift()!;
    const before = this.passed;
    const usualSpeed = median([...this.speeds]);
    const isLeap = (from: Fix | undefined, to: Fix | undefined): boolean =>
      !from || !to || metresBetween(from, to) > ((SPIKE_FACTOR * usualSpeed + 1) * (to.t - from.t)) / 1_000;
    if (isLeap(before, fix) && isLeap(fix, this.waiting[0])) return undefined;

    let reachM = 0;
    let afterGap = false;
    if (before) {
      const metres = metresBetween(before, fix);
      const seconds = (fix.t - before.t) / 1_000;
      const isLongWait = seconds > GAP.leastSec;
      afterGap = isLongWait && metres > GAP.leastM && seconds > GAP.timesUsual * median([...this.waits]);
      reachM =
        before.reachM + (isLongWait ? metres : Math.min(metres, (K.CAP * usualSpeed + K.SLACK) * seconds));
    }
    this.passed = { lat: fix.lat, lng: fix.lng, t: fix.t, acc: fix.acc, reachM, afterGap };
    return this.passed;
  }
}
