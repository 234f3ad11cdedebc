import type { TrainingChange, TrainingChanges } from '@athlete/core/api/training';
import type { Ledger } from './ledger';
import { statusOf, type Queued, type TrainingServer } from './records';

const REWOUND = 410;

async function eachPage(
  ledger: Ledger,
  server: TrainingServer,
  cursor: string | undefined,
  take: (page: TrainingChanges) => unknown,
): Promise<string> {
  for (;;) {
    ledger.assertOpen();
    const page = await server.fetchChanges(cursor);
    if (!Array.isArray(page.items)) throw new Error('The reply was not from our server.');
    await take(page);
    cursor = page.cursor;
    if (page.nextCursor === null) return cursor;
  }
}

async function applyPage(ledger: Ledger, page: TrainingChanges): Promise<void> {
  const mark = { cursor: page.cursor, complete: ledger.mark.complete || page.nextCursor === null };
  if (mark.cursor === ledger.mark.cursor && mark.complete === ledger.mark.complete) return;
  const synced = page.items.filter(({ id, rev }) => rev !== ledger.synced.get(id)?.rev);
  // A run changed elsewhere may have a new route. One that is queued here keeps its own.
  const stale = new Set(
    synced
      .filter(({ kind, id }) => kind === 'run' && ledger.synced.has(id) && !ledger.queue.has(id))
      .map(({ id }) => id),
  );
  if (stale.size > 0) await ledger.disk.removeRoutes((id) => stale.has(id));
  // A conflict is tried again when the other version changes, as the two may now agree.
  const queued = synced.flatMap(({ id }) => {
    const item = ledger.queue.get(id);
    return item?.obstacle?.type === 'conflict' ? { ...item, obstacle: undefined } : [];
  });
  await ledger.commit({ synced, queued, mark });
}

/** The server went back to a backup. What it lost is sent again, and what it has differently becomes a conflict. */
async function reconcile(ledger: Ledger, server: TrainingServer): Promise<void> {
  const theirs = new Map<string, TrainingChange>();
  const cursor = await eachPage(ledger, server, undefined, ({ items }) =>
    items.forEach((change) => theirs.set(change.id, change)),
  );
  await ledger.inTurn(() => {
    const queued: Queued[] = [];
    for (const mine of ledger.synced.values()) {
      const { kind, id } = mine;
      if (JSON.stringify(mine) === JSON.stringify(theirs.get(id))) continue;
      if (!theirs.has(id)) theirs.set(id, { kind, id, rev: 0, record: null });
      if (!ledger.queue.has(id))
        queued.push({ id, order: 0, baseRev: null, first: { ...mine, withRoute: true } });
    }
    return ledger.commit({ queued, synced: [...theirs.values()], mark: { cursor, complete: true } });
  });
}

/** Takes in what changed on the server since the last pull. */
export async function pull(ledger: Ledger, server: TrainingServer): Promise<void> {
  try {
    await eachPage(ledger, server, ledger.mark.cursor, (page) =>
      ledger.inTurn(() => applyPage(ledger, page)),
    );
  } catch (error) {
    if (statusOf(error) !== REWOUND) throw error;
    await reconcile(ledger, server);
  }
}
