import type { Fix, Pause } from '@athlete/core/api/runs';

/** One recording as its file tells it, of any sport. Times are epoch milliseconds. */
export interface Activity {
  /** As the file spells it. */
  sport?: string;
  title?: string;
  notes?: string;
  isPlanned?: boolean;
  startMs?: number;
  endMs?: number;
  /** Minutes east of UTC on the device's clock. */
  utcOffsetMin?: number;
  distanceM?: number;
  timerSec?: number;
  fixes: Fix[];
  pauses: Pause[];
}

/** Collects an activity's samples. One without a position, as on a treadmill, still tells the time. */
export class Recording {
  readonly activity: Activity = { fixes: [], pauses: [] };
  private latestMs: number | undefined;
  private isBroken = false;

  add(t: number, lat: number, lng: number): void {
    if (!Number.isFinite(t)) return;
    const { activity, latestMs } = this;
    if (this.isBroken && latestMs !== undefined && t > latestMs)
      activity.pauses.push({ from: latestMs, to: t });
    this.isBroken = false;
    this.latestMs = t;
    this.cover(t, t);
    // A file's own accuracy figures are left out: the device has already judged these fixes.
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) activity.fixes.push({ lat, lng, t, acc: null });
  }

  /** The time from the last sample to the next was a pause. */
  breakLine(): void {
    this.isBroken = true;
  }

  cover(fromMs: number, toMs: number): void {
    const { activity } = this;
    if (!Number.isFinite(fromMs + toMs)) return;
    activity.startMs = Math.min(activity.startMs ?? fromMs, fromMs);
    activity.endMs = Math.max(activity.endMs ?? toMs, toMs);
  }
}
