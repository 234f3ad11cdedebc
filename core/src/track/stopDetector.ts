import type { Fix } from '../api/runs';
import { isReachable, isUsable } from './fixGate';
import { metresBetween } from './geo';

const WINDOW_MS = 5_000;
const STOPPED_WITHIN_M = 2.5;
/** Further than a standing phone wanders. */
const MOVED_OFF_M = 10;
/** How far back a start may be dated, which is the time that a walker needs to move off. */
const LONGEST_START_MS = 12_000;

/** Notices, for auto-pause, when the athlete stops and moves off again. */
export class StopDetector {
  private recent: Fix[] = [];

  add(fix: Fix): void {
    if (!isUsable(fix) || fix.t <= (this.recent.at(-1)?.t ?? -Infinity)) return;
    this.recent = [...this.recent.filter(({ t }) => fix.t - t <= LONGEST_START_MS), fix];
  }

  /** The newest fix, if the athlete has stood there for five seconds. */
  stoppedAt(): Fix | undefined {
    const newest = this.recent.at(-1);
    if (!newest) return undefined;
    const from = this.recent.findLastIndex(({ t }) => newest.t - t >= WINDOW_MS);
    const isStill = (fix: Fix): boolean => metresBetween(fix, newest) <= STOPPED_WITHIN_M;
    return from >= 0 && this.recent.slice(from).every(isStill) ? newest : undefined;
  }

  /** The fixes since the athlete left `stop`, or none while they are still there. One stray fix is not leaving. */
  leaving(stop: Fix): Fix[] {
    const since = this.recent.filter(({ t }) => t > stop.t);
    const [previous, newest] = since.slice(-2);
    if (!previous || !newest || !isReachable(previous, newest)) return [];
    if ([previous, newest].some((fix) => metresBetween(stop, fix) < MOVED_OFF_M)) return [];
    const lastThere = since.findLastIndex((fix) => metresBetween(stop, fix) <= STOPPED_WITHIN_M);
    return since.slice(Math.max(0, lastThere));
  }
}
