import type { TrainingChange } from '@athlete/core/api/training';
import type { Ledger } from './ledger';
import { pull } from './pull';
import { statusOf, type Obstacle, type Queued, type TrainingServer } from './records';

/** The server read the item and will never take it as it is. Any other failure is tried again later. */
const REJECTIONS = [400, 413, 422];

/** Brings one account's ledger and the server into step. */
export class Replay {
  private readonly failures = new Map<string, number>();

  constructor(
    private readonly ledger: Ledger,
    private readonly server: TrainingServer,
  ) {}

  /** Sends the queue, then pulls. It rejects when something is left for a later round. One round at a time. */
  async round(): Promise<void> {
    try {
      while (await this.pushNext());
    } catch (error) {
      const status = statusOf(error);
      if (status !== 0 && status !== 401) await pull(this.ledger, this.server);
      throw error;
    }
    await pull(this.ledger, this.server);
    // The pull may have reopened a conflict, or queued what a restored server lost.
    while (await this.pushNext());
  }

  private async pushNext(): Promise<boolean> {
    const item = await this.ledger.inTurn(() => this.nextInLine());
    if (!item) return false;
    let accepted: TrainingChange | undefined;
    try {
      accepted = await this.send(item);
      // A Wi-Fi sign-in page answers 200 to anything.
      if (accepted && typeof accepted.rev !== 'number') throw new Error('The reply was not from our server.');
    } catch (error) {
      await this.handleFailure(item.id, error);
      return true;
    }
    await this.settle(item.id, accepted);
    return true;
  }

  /** In the order of saving, except that an item which keeps failing lets the others go first. */
  private nextInLine(): Queued | undefined {
    const failuresOf = (item: Queued): number => this.failures.get(item.id) ?? 0;
    return [...this.ledger.queue.values()]
      .filter((item) => !item.obstacle)
      .sort((a, b) => failuresOf(a) - failuresOf(b) || a.order - b.order)[0];
  }

  /** Resolves with the server's new state of the record, or with nothing when it has no such record. */
  private async send({ id, baseRev, first }: Queued): Promise<TrainingChange | undefined> {
    const route = first.withRoute ? await this.ledger.disk.readRoute(id) : undefined;
    this.ledger.assertOpen();
    if (first.kind === 'workout' && first.record) {
      const record = await this.server.putWorkout(id, { ...first.record, baseRev });
      return { kind: 'workout', id, rev: record.rev, record };
    }
    if (first.kind === 'run' && first.record) {
      const record = await this.server.putRun(id, { ...first.record, route, baseRev });
      return { kind: 'run', id, rev: record.rev, record };
    }
    try {
      const { rev } = await this.server.deleteRecord(first.kind, id, baseRev ?? 0);
      return { kind: first.kind, id, rev, record: null };
    } catch (error) {
      if (statusOf(error) === 404) return undefined;
      throw error;
    }
  }

  private settle(id: string, accepted: TrainingChange | undefined): Promise<void> {
    return this.ledger.inTurn(async () => {
      const item = this.ledger.queue.get(id);
      if (!item) return;
      const synced = accepted ? [accepted] : [];
      if (!item.next) return this.ledger.commit({ synced, dequeue: id });
      const baseRev = accepted?.rev ?? item.baseRev;
      return this.ledger.commit({ synced, queued: [{ id, order: item.order, baseRev, first: item.next }] });
    });
  }

  private async handleFailure(id: string, error: unknown): Promise<void> {
    const status = statusOf(error);
    if (status === 409) {
      // The athlete is shown both versions, so the other one has to be here first.
      await pull(this.ledger, this.server);
      return this.setAside(id, { type: 'conflict' });
    }
    if (status && REJECTIONS.includes(status)) {
      return this.setAside(id, { type: 'rejected', reason: (error as Error).message });
    }
    this.failures.set(id, (this.failures.get(id) ?? 0) + 1);
    throw error;
  }

  private setAside(id: string, obstacle: Obstacle): Promise<void> {
    return this.ledger.inTurn(async () => {
      const item = this.ledger.queue.get(id);
      if (!item) return;
      const { next, ...rest } = item;
      // A later edit may be acceptable, or equal to what the server has, so it gets its own try.
      const updated = next
        ? { ...rest, first: { ...next, withRoute: next.withRoute || item.first.withRoute } }
        : { ...rest, obstacle };
      await this.ledger.commit({ queued: [updated] });
    });
  }
}
