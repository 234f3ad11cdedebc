import { MAX_ROUTE_FIXES } from '../api/runConstants';
import type { Fix, Pause } from '../api/runs';
import { isUsable } from './fixGate';
import { StopDetector } from './stopDetector';
import { TrackMeter, type TrackPoint } from './trackMeter';

/** The clock of a run in progress. It is plain data, and is replaced rather than changed. */
export interface RunClock {
  state: 'running' | 'paused' | 'autoPaused' | 'interrupted' | 'finished';
  startMs: number;
  /** Pauses that have ended, and their total. */
  pauses: Pause[];
  pausedMs: number;
  /** When the clock stopped, in every state but `running`. */
  stoppedMs: number | null;
}

export function clockStartingAt(startMs: number): RunClock {
  return { state: 'running', startMs, pauses: [], pausedMs: 0, stoppedMs: null };
}

export function clockSeconds({ startMs, pausedMs, stoppedMs }: RunClock, nowMs: number): number {
  return Math.max(0, (stoppedMs ?? nowMs) - startMs - pausedMs) / 1_000;
}

/** A run in progress: its clock, the fixes worth keeping, and their measure. */
export class Recording {
  readonly fixes: Fix[] = [];
  private readonly meter: TrackMeter;
  private stops = new StopDetector();
  private stop: Fix | undefined;

  constructor(
    public clock: RunClock,
    keptFixes: readonly Fix[] = [],
  ) {
    this.meter = new TrackMeter(clock.startMs);
    for (const fix of keptFixes) this.keep(fix);
  }

  track(): readonly TrackPoint[] {
    return this.meter.track();
  }

  /** Stops the clock at `atMs`, unless it has stopped already. */
  halt(state: Exclude<RunClock['state'], 'running'>, atMs: number): void {
    const earliestMs = this.clock.pauses.at(-1)?.to ?? this.clock.startMs;
    this.clock = { ...this.clock, state, stoppedMs: this.clock.stoppedMs ?? Math.max(atMs, earliestMs) };
  }

  resume(atMs: number): void {
    const { stoppedMs: from, pauses, pausedMs } = this.clock;
    this.clock = { ...this.clock, state: 'running', stoppedMs: null };
    if (from !== null && from < atMs) {
      this.clock = {
        ...this.clock,
        pauses: [...pauses, { from, to: atMs }],
        pausedMs: pausedMs + atMs - from,
      };
    }
    this.stops = new StopDetector();
  }

  /** Fixes come late, so each is judged by its own timestamp and not by the state of the clock. */
  take(fix: Fix, autoPause: boolean): void {
    if (this.clock.state === 'autoPaused' && this.stop) {
      this.stops.add(fix);
      const leaving = this.stops.leaving(this.stop);
      if (leaving[0]) this.resume(leaving[0].t);
      for (const moving of leaving) this.keep(moving);
    } else if (this.keep(fix) && autoPause && this.clock.state === 'running') {
      this.stops.add(fix);
      this.stop = this.stops.stoppedAt();
      if (this.stop) this.halt('autoPaused', this.stop.t);
    }
  }

  private keep(fix: Fix): boolean {
    const { startMs, stoppedMs, pauses } = this.clock;
    const isNew = fix.t >= startMs && fix.t > (this.fixes.at(-1)?.t ?? -Infinity);
    if (!isNew || !isUsable(fix) || fix.t > (stoppedMs ?? Infinity)) return false;
    if (fix.t < (pauses.findLast(({ from }) => from < fix.t)?.to ?? -Infinity)) return false;
    if (this.fixes.length === MAX_ROUTE_FIXES) {
      this.halt('finished', fix.t);
      return false;
    }
    this.fixes.push(fix);
    this.meter.add(fix, pauses);
    return true;
  }
}
