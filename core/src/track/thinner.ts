import { metresBetween, metresOffChord } from './geo';
import { K, type JudgedFix } from './stepJudge';

/** Bounds the work per fix while the athlete stands still. */
const MAX_SKIPPED = 24;

/**
 * Picks the fixes that a line is measured through. Summing every step would sum the noise too, so it takes strides
 * longer than the noise, and keeps the fix that a stride would cut off at a corner or a turnaround.
 */
export class Thinner {
  private anchor: JudgedFix | undefined;
  private skipped: JudgedFix[] = [];

  copy(): Thinner {
    return Object.assign(new Thinner(), this, { skipped: [...this.skipped] });
  }

  /** Takes a fix, and gives back those that now belong to the line. */
  add(fix: JudgedFix): JudgedFix[] {
    if (!this.anchor || fix.afterGap) {
      const kept = [...this.drain(), fix];
      this.anchor = fix;
      return kept;
    }
    if (this.skipped.push(fix) > MAX_SKIPPED) this.skipped.shift();
    const metres = metresBetween(this.anchor, fix);
    const isMoving = metres >= (K.SLOW * (fix.t - this.anchor.t)) / 1_000;
    return metres >= (isMoving ? K.STEP : K.SLOWSTEP) ? [this.stride(this.anchor)] : [];
  }

  /** Carries the line to its last fix. */
  drain(): JudgedFix[] {
    const kept: JudgedFix[] = [];
    while (this.anchor && this.skipped.length > 0) kept.push(this.stride(this.anchor));
    return kept;
  }

  /** Moves the anchor to the newest fix, or to the corner on the way there. */
  private stride(from: JudgedFix): JudgedFix {
    const to = this.skipped.at(-1)!;
    let stop = to;
    if (metresBetween(from, to) >= (K.SLOW * (to.t - from.t)) / 1_000) {
      let widestM = K.OFF;
      for (const fix of this.skipped) {
        const offM = metresOffChord(fix, from, to);
        if (offM > widestM) [stop, widestM] = [fix, offM];
      }
    }
    this.skipped = this.skipped.slice(this.skipped.indexOf(stop) + 1);
    this.anchor = stop;
    return stop;
  }
}
