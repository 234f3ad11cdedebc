import type { Fix } from '@athlete/core/api/runs';
import type { RunClock } from '@athlete/core/track/recording';
import type { Mark } from '@athlete/core/track/timeline';
import type { DistanceUnit } from '@athlete/core/units';
import { accountKey, type DeviceStorage } from '../../device/storageShape';

const CHUNK_FIXES = 60;
/** Kept apart from the sign-in, which a 401 can end in mid-run. */
const OWNER_KEY = 'liveRun/owner';

export interface Rival {
  label: string;
  timeline: Mark[];
}

/** What the athlete types on the summary. */
export interface SummaryDraft {
  title: string;
  notes: string;
  /** Replaces the measured distance when it is not empty. */
  distance: string;
}

/** All of a run in progress but its fixes. It is replaced rather than changed. */
export interface LiveRun {
  id: string;
  accountId: string;
  /** Kept with the run, which carries on when nobody is signed in. */
  unit: DistanceUnit;
  clock: RunClock;
  targetM?: number;
  rival?: Rival;
  draft: SummaryDraft;
}

export interface JournalContents {
  run: LiveRun;
  fixes: Fix[];
  /** The last moment at which the app is known to have been recording. */
  aliveMs: number;
}

/** One account's run in progress, on disk. A write carries only what is new, so it costs the same all through a run. */
export class RunJournal {
  private writtenRun: LiveRun | undefined;
  private writtenFixes = 0;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly accountId: string,
  ) {}

  /** The account whose run was written last. */
  static lastOwner(storage: DeviceStorage): Promise<string | undefined> {
    return storage.get<string>(OWNER_KEY);
  }

  private key(rest: string): string {
    return accountKey(this.accountId, `liveRun/${rest}`);
  }

  async read(): Promise<JournalContents | undefined> {
    const run = await this.storage.get<LiveRun>(this.key('run'));
    if (!run) return undefined;
    const aliveMs = (await this.storage.get<number>(this.key(`${run.id}/alive`))) ?? run.clock.startMs;
    const fixes = (await this.storage.valuesUnder<Fix[]>(this.key(`${run.id}/fixes/`))).flat();
    this.writtenRun = run;
    this.writtenFixes = fixes.length;
    return { run, fixes, aliveMs: Math.max(aliveMs, fixes.at(-1)?.t ?? 0) };
  }

  /** What a failed write left out goes with the next one. */
  async write({ run, fixes, aliveMs }: JournalContents): Promise<void> {
    const entries: [string, unknown][] = [];
    if (run !== this.writtenRun) entries.push([this.key('run'), run], [OWNER_KEY, this.accountId]);
    const count = fixes.length;
    const firstChunk = count > this.writtenFixes ? Math.floor(this.writtenFixes / CHUNK_FIXES) : Infinity;
    for (let chunk = firstChunk; chunk * CHUNK_FIXES < count; chunk++) {
      const name = String(chunk).padStart(5, '0');
      entries.push([
        this.key(`${run.id}/fixes/${name}`),
        fixes.slice(chunk * CHUNK_FIXES, (chunk + 1) * CHUNK_FIXES),
      ]);
    }
    await this.storage.setMany([...entries, [this.key(`${run.id}/alive`), aliveMs]], { often: true });
    this.writtenRun = run;
    this.writtenFixes = count;
  }

  /** The run goes first, so a kill halfway never leaves one with part of its route. */
  async erase(): Promise<void> {
    await this.storage.remove([this.key('run'), OWNER_KEY]);
    await this.storage.remove(await this.storage.keys(this.key('')));
  }
}
