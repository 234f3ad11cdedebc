import type { Fix } from '@athlete/core/api/runs';
import { commentarySince } from '@athlete/core/track/commentary';
import { isUsable } from '@athlete/core/track/fixGate';
import { Recording } from '@athlete/core/track/recording';
import type { TrackPoint } from '@athlete/core/track/trackMeter';
import type { JournalContents, LiveRun, RunJournal, SummaryDraft } from './journal';

/** A run that the system revives in a pocket within this time carries on. After longer, the athlete decides. */
const REVIVAL_MS = 10 * 60_000;

export interface LiveReading {
  /** The meter's own array: it changes in place, and each change comes in a new reading. */
  track: readonly TrackPoint[];
  distanceM: number;
  /** The newest fix of any quality and the newest usable one, or when the run last started if that is later. */
  heardMs: number;
  usableMs: number;
}

/** A fix cannot come from the future, and seven decimals of a degree are a centimetre. */
function tidyFix({ lat, lng, t, acc }: Fix, nowMs: number): Fix {
  return {
    lat: Math.round(lat * 1e7) / 1e7,
    lng: Math.round(lng * 1e7) / 1e7,
    t: Math.round(Math.min(t, nowMs)),
    acc: acc === null ? null : Math.round(acc * 100) / 100,
  };
}

/** A run in progress, in memory, with its journal. */
export class RunSession {
  readonly recording: Recording;
  private latest: LiveRun;
  private heardMs = 0;
  private usableMs = 0;
  private toldM: number;
  private wasCutOff = false;
  private writes = Promise.resolve();

  constructor(
    private readonly journal: RunJournal,
    { run, fixes }: Pick<JournalContents, 'run' | 'fixes'>,
  ) {
    this.latest = run;
    this.recording = new Recording(run.clock, fixes);
    this.toldM = this.reading().distanceM;
  }

  /** The run that an earlier life of the app left behind. The time since then is a pause. */
  static async recover(journal: RunJournal): Promise<RunSession | undefined> {
    const contents = await journal.read();
    if (!contents) return undefined;
    const session = new RunSession(journal, contents);
    const { state } = contents.run.clock;
    session.wasCutOff = state === 'running' || state === 'autoPaused';
    if (state !== 'finished') session.recording.halt('interrupted', contents.aliveMs);
    return session;
  }

  get run(): LiveRun {
    if (this.latest.clock !== this.recording.clock)
      this.latest = { ...this.latest, clock: this.recording.clock };
    return this.latest;
  }

  /** The location task runs through pauses too, since Android cannot restart it from the background. */
  get needsLocation(): boolean {
    const { state } = this.recording.clock;
    return state !== 'finished' && state !== 'interrupted';
  }

  reading(): LiveReading {
    const track = this.recording.track();
    return { track, distanceM: track.at(-1)?.distanceM ?? 0, heardMs: this.heardMs, usableMs: this.usableMs };
  }

  setDraft(draft: SummaryDraft): void {
    this.latest = { ...this.latest, draft };
  }

  resume(atMs: number): void {
    this.recording.resume(atMs);
    this.heardMs = this.usableMs = atMs;
    this.wasCutOff = false;
  }

  /** Carries on a run that was cut off, when the system has restarted the app to hand it `fixes`. */
  revive(fixes: readonly Fix[], nowMs: number): void {
    const { state, stoppedMs } = this.recording.clock;
    if (!this.wasCutOff || state !== 'interrupted' || stoppedMs === null) return;
    const firstMs = Math.min(nowMs, ...fixes.map(({ t }) => t).filter((t) => t > stoppedMs));
    if (firstMs - stoppedMs <= REVIVAL_MS) this.resume(firstMs);
  }

  take(fixes: readonly Fix[], nowMs: number, autoPause: boolean): void {
    for (const fix of fixes.map((raw) => tidyFix(raw, nowMs)).sort((a, b) => a.t - b.t)) {
      this.heardMs = Math.max(this.heardMs, fix.t);
      if (isUsable(fix)) this.usableMs = Math.max(this.usableMs, fix.t);
      this.recording.take(fix, autoPause);
    }
  }

  /** What has happened since this was last asked, in words to be spoken. */
  news({ track, distanceM }: LiveReading): string {
    const { unit, rival, targetM } = this.latest;
    const words = commentarySince(this.toldM, track, { unit, rival: rival?.timeline, targetM });
    this.toldM = Math.max(this.toldM, distanceM);
    return words;
  }

  save(): Promise<void> {
    return this.inTurn(() =>
      this.journal.write({ run: this.run, fixes: this.recording.fixes, aliveMs: Date.now() }),
    );
  }

  erase(): Promise<void> {
    return this.inTurn(() => this.journal.erase());
  }

  private inTurn(write: () => Promise<void>): Promise<void> {
    this.writes = this.writes.then(write, write);
    return this.writes;
  }
}
