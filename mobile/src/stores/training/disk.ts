import type { Fix } from '@athlete/core/api/runs';
import type { TrainingChange } from '@athlete/core/api/training';
import type { Queued } from './records';

export interface KeyValueStorage {
  get<Value>(key: string): Promise<Value | undefined>;
  getMany<Value>(keys: string[]): Promise<(Value | undefined)[]>;
  valuesUnder<Value>(prefix: string): Promise<Value[]>;
  setMany(entries: [key: string, value: unknown][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** How far this phone has pulled. `complete` turns true when it first reaches the end of the history. */
export interface PullMark {
  cursor?: string;
  complete: boolean;
}

interface Write {
  synced?: TrainingChange[];
  queued?: Queued[];
  mark?: PullMark;
  route?: { runId: string; fixes: Fix[] };
}

interface RouteChunk {
  of: number;
  fixes: [lat: number, lng: number, t: number, acc: number | null][];
}

/** About 400 kB at most, where Android allows 2 MB a value. */
const FIXES_PER_CHUNK = 5_000;

/**
 * One account's training on the phone. What the server confirmed and what waits for it have keys of
 * their own, so that a pull can never overwrite an edit.
 */
export class TrainingDisk {
  private readonly root: string;

  constructor(
    private readonly storage: KeyValueStorage,
    accountPrefix: string,
  ) {
    this.root = `${accountPrefix}training/`;
  }

  async read(): Promise<{ synced: TrainingChange[]; queued: Queued[]; mark: PullMark }> {
    const [mark = { complete: false }, queued, synced] = await Promise.all([
      this.storage.get<PullMark>(`${this.root}mark`),
      this.storage.valuesUnder<Queued>(`${this.root}queued/`),
      this.storage.valuesUnder<TrainingChange>(`${this.root}synced/`),
    ]);
    return { mark, queued, synced };
  }

  write({ synced = [], queued = [], mark, route }: Write): Promise<void> {
    // iOS writes in order rather than at once, so each entry comes after those that it relies on.
    const entries: [string, unknown][] = [
      ...(route ? this.chunksOf(route.runId, route.fixes) : []),
      ...queued.map((item): [string, unknown] => [`${this.root}queued/${item.id}`, item]),
      ...synced.map((change): [string, unknown] => [`${this.root}synced/${change.id}`, change]),
    ];
    if (mark) entries.push([`${this.root}mark`, mark]);
    return this.storage.setMany(entries);
  }

  dequeue(id: string): Promise<void> {
    return this.storage.remove([`${this.root}queued/${id}`]);
  }

  async readRoute(runId: string): Promise<Fix[] | undefined> {
    const first = await this.storage.get<RouteChunk>(this.chunkKey(runId, 0));
    if (!first) return undefined;
    const laterKeys = Array.from({ length: first.of - 1 }, (_, index) => this.chunkKey(runId, index + 1));
    const chunks = [first, ...(await this.storage.getMany<RouteChunk>(laterKeys))];
    if (!chunks.every((chunk) => chunk !== undefined)) return undefined;
    return chunks.flatMap((chunk) => chunk.fixes.map(([lat, lng, t, acc]) => ({ lat, lng, t, acc })));
  }

  async removeRoutes(shouldGo: (runId: string) => boolean): Promise<void> {
    const prefix = `${this.root}route/`;
    const keys = await this.storage.keys(prefix);
    await this.storage.remove(keys.filter((key) => shouldGo(key.slice(prefix.length, key.lastIndexOf('/')))));
  }

  async erase(): Promise<void> {
    await this.storage.remove(await this.storage.keys(this.root));
  }

  private chunkKey(runId: string, index: number): string {
    return `${this.root}route/${runId}/${index}`;
  }

  private chunksOf(runId: string, fixes: Fix[]): [string, RouteChunk][] {
    const of = Math.max(1, Math.ceil(fixes.length / FIXES_PER_CHUNK));
    return Array.from({ length: of }, (_, index) => {
      const part = fixes.slice(index * FIXES_PER_CHUNK, (index + 1) * FIXES_PER_CHUNK);
      return [
        this.chunkKey(runId, index),
        { of, fixes: part.map(({ lat, lng, t, acc }) => [lat, lng, t, acc]) },
      ];
    });
  }
}
