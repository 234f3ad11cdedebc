import type { Fix } from '@athlete/core/api/runs';
import type { TrainingChange } from '@athlete/core/api/training';
import type { PullMark, TrainingDisk } from './disk';
import { latestEdit, type Queued, type Version } from './records';
import { EMPTY_VIEW, withEntries, withQueue, type TrainingView } from './view';

interface Commit {
  synced?: TrainingChange[];
  queued?: Queued[];
  dequeue?: string;
  mark?: PullMark;
  route?: { runId: string; fixes: Fix[] };
}

/** Routes of this many latest runs stay on the phone. Older ones load on demand. */
const KEPT_ROUTES = 30;

/** One account's records in memory. Nothing changes here before it is on disk. */
export class Ledger {
  view = EMPTY_VIEW;
  mark: PullMark = { complete: false };
  isClosed = false;
  readonly synced = new Map<string, TrainingChange>();
  readonly queue = new Map<string, Queued>();
  private lastTurn: Promise<unknown> = Promise.resolve();
  private isLoaded = false;

  constructor(
    readonly disk: TrainingDisk,
    private readonly onChange: (view: TrainingView) => void,
  ) {}

  /** Runs `work` with the records loaded and nothing else changing them. Never wait for the network in it. */
  inTurn<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(new Error('Sign in to save your training.'));
    const turn = this.lastTurn.then(async () => {
      if (!this.isLoaded) await this.load();
      return work();
    });
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** Lets the turns already asked for finish, and refuses any more. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastTurn;
  }

  /** Requests carry the token of whoever is signed in now, so a closed ledger must start none. */
  assertOpen(): void {
    if (this.isClosed) throw new Error('The account is signed out.');
  }

  current(id: string): Version | undefined {
    const queued = this.queue.get(id);
    return queued ? latestEdit(queued) : this.synced.get(id);
  }

  async commit({ dequeue, ...write }: Commit): Promise<void> {
    await this.disk.write(write);
    // A crash between the two steps leaves an item that was already accepted, and its replay is harmless.
    if (dequeue) await this.disk.dequeue(dequeue);
    this.remember({ dequeue, ...write });
  }

  private async load(): Promise<void> {
    this.remember(await this.disk.read());
    this.isLoaded = true;
    const recent = new Set(this.view.runs.slice(0, KEPT_ROUTES).map((run) => run.id));
    await this.disk.removeRoutes((id) => !recent.has(id) && !this.queue.has(id));
  }

  private remember({ synced = [], queued = [], dequeue, mark = this.mark }: Commit): void {
    for (const change of synced) this.synced.set(change.id, change);
    for (const item of queued) this.queue.set(item.id, item);
    if (dequeue) this.queue.delete(dequeue);
    this.mark = mark;

    const changedIds = [...synced, ...queued].map(({ id }) => id).concat(dequeue ?? []);
    const view = withEntries(this.view, new Map(changedIds.map((id) => [id, this.current(id)])));
    this.view = { ...withQueue(view, [...this.queue.values()], this.synced), pulledOnce: mark.complete };
    this.onChange(this.view);
  }
}
