import { metresBetween, metresOffChord, speedBetween } from './geo';
import type { JudgedFix } from './stepJudge';

/** Slower than any walk. */
const STILL_M_PER_SEC = 0.5;
const STRIDE_M = { moving: 10, still: 20, perScatterM: 12 };
/** How far off a stride a fix must stand to be a corner. */
const CORNER_M = { least: 1, perScatterM: 6 };
/** Scatter is averaged over about this many fixes. */
const SCATTER_MEMORY = 8;
/** Bounds the work per fix while the athlete stands still. */
const MAX_SKIPPED = 24;

const isMoving = (from: JudgedFix, to: JudgedFix): boolean => speedBetween(from, to) >= STILL_M_PER_SEC;

/**
 * Picks the fixes that a line is measured through. Summing every step would sum the noise too, so it takes strides
 * longer than the noise, and keeps the fix that a stride would cut off at a corner or a turnaround.
 */
export class Thinner {
  private anchor: JudgedFix | undefined;
  private scatterM = 0;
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
    this.scatterM += (fix.scatterM - this.scatterM) / SCATTER_MEMORY;
    const strideM =
      STRIDE_M[isMoving(this.anchor, fix) ? 'moving' : 'still'] + STRIDE_M.perScatterM * this.scatterM;
    return metresBetween(this.anchor, fix) >= strideM ? [this.stride(this.anchor)] : [];
  }

  /** Carries the line to its last fix. */
  drain(): JudgedFix[] {
    const kept: JudgedFix[] = [];
    while (this.anchor && this.skipped.length > 0) kept.push(this.stride(this.anchor));
    return kept;
  }

  /** Moves the anchor to the newest fix, or to the corner on the way there. */
  private stride(from: JudgedFix): JudgedFix {
    const to = this.skipped.at(-1) ?? from;
    let stop = to;
    if (isMoving(from, to)) {
      let widestM = CORNER_M.least + CORNER_M.perScatterM * this.scatterM;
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
