import type { Fix, RunContent } from '@athlete/core/api/runs';
import type { WorkoutEntry } from '@athlete/core/api/training';
import { applyRunEdit } from '@athlete/core/runEdit';
import type { Ledger } from './ledger';
import { latestEdit, type Edit, type Queued, type TrainingServer, type Version } from './records';

export type Undo = () => Promise<void>;

let lastOrder = 0;

function enqueue(ledger: Ledger, id: string, version: Version, hasNewRoute = false): Queued {
  const queued = ledger.queue.get(id);
  const edit = (withRoute = false): Edit => ({ ...version, withRoute: hasNewRoute || withRoute });
  if (!queued) {
    lastOrder = Math.max(lastOrder + 1, Date.now());
    return { id, order: lastOrder, baseRev: ledger.synced.get(id)?.rev ?? null, first: edit() };
  }
  if (!queued.obstacle) return { ...queued, next: edit(queued.next?.withRoute) };
  // The server refused `first`, so it can be replaced. An edit may cure a rejection, but settles no conflict.
  const obstacle = queued.obstacle.type === 'conflict' ? queued.obstacle : undefined;
  return { ...queued, first: edit(queued.first.withRoute), obstacle };
}

export function saveWorkouts(ledger: Ledger, workouts: readonly WorkoutEntry[]): Promise<void> {
  return ledger.inTurn(() => {
    const queued = workouts.map((workout) => {
      const before = ledger.current(workout.id);
      const createdAt = (before?.kind === 'workout' && before.record?.createdAt) || new Date().toISOString();
      return enqueue(ledger, workout.id, { kind: 'workout', record: { ...workout, createdAt } });
    });
    return ledger.commit({ queued });
  });
}

export function saveRun(ledger: Ledger, id: string, content: RunContent): Promise<void> {
  return ledger.inTurn(async () => {
    const current = ledger.current(id);
    const before = current?.kind === 'run' ? current.record : null;
    const storedRoute = before?.hasRoute && !content.route ? await ledger.disk.readRoute(id) : undefined;
    const { summary, route } = applyRunEdit(content, before, storedRoute);
    return ledger.commit({
      queued: [enqueue(ledger, id, { kind: 'run', record: { ...summary, id } }, route !== undefined)],
      route: route && { runId: id, fixes: route },
    });
  });
}

export function deleteEntry(ledger: Ledger, id: string): Promise<Undo> {
  return ledger.inTurn(async () => {
    const before = ledger.current(id);
    if (!before?.record) return () => Promise.resolve();
    const fixes = await ledger.disk.readRoute(id);
    await ledger.commit({ queued: [enqueue(ledger, id, { kind: before.kind, record: null })] });
    return () =>
      ledger.inTurn(async () => {
        // Another device has brought it back meanwhile, perhaps with edits.
        if (ledger.current(id)?.record) return;
        const queued = [enqueue(ledger, id, before, fixes !== undefined)];
        await ledger.commit({ queued, route: fixes && { runId: id, fixes } });
      });
  });
}

/** Sends this phone's version again, over whatever the server holds. */
export function keepMine(ledger: Ledger, id: string): Promise<void> {
  return ledger.inTurn(async () => {
    const queued = ledger.queue.get(id);
    if (!queued?.obstacle) return;
    const baseRev =
      queued.obstacle.type === 'conflict' ? (ledger.synced.get(id)?.rev ?? null) : queued.baseRev;
    await ledger.commit({ queued: [{ ...queued, baseRev, obstacle: undefined }] });
  });
}

export function discardMine(ledger: Ledger, id: string): Promise<void> {
  return ledger.inTurn(async () => {
    if (!ledger.queue.get(id)?.obstacle) return;
    await ledger.commit({ dequeue: id });
    await ledger.disk.removeRoutes((runId) => runId === id);
  });
}

/** Leaves the server's version in place and saves this phone's as a second entry. */
export async function keepBoth(
  ledger: Ledger,
  server: TrainingServer,
  id: string,
  copyId: string,
): Promise<void> {
  const fixes = await loadRoute(ledger, server, id);
  await ledger.inTurn(async () => {
    const queued = ledger.queue.get(id);
    const mine = queued?.obstacle && latestEdit(queued);
    if (!mine?.record) return;
    const copy = { kind: mine.kind, record: { ...mine.record, id: copyId } } as Version;
    const route = fixes.length > 0 ? { runId: copyId, fixes } : undefined;
    await ledger.commit({ queued: [enqueue(ledger, copyId, copy, route !== undefined)], route });
  });
  await discardMine(ledger, id);
}

export async function loadRoute(ledger: Ledger, server: TrainingServer, id: string): Promise<Fix[]> {
  const { asked, stored } = await ledger.inTurn(async () => {
    const asked = ledger.current(id);
    return {
      asked,
      stored: asked?.kind === 'run' && asked.record?.hasRoute ? await ledger.disk.readRoute(id) : [],
    };
  });
  if (stored) return stored;
  const { route: fixes } = await server.fetchRun(id);
  // Keeping it only saves a later request, so a full disk must not hide the map.
  await ledger
    .inTurn(async () => {
      if (ledger.current(id) === asked) await ledger.disk.write({ route: { runId: id, fixes } });
    })
    .catch(() => undefined);
  return fixes;
}
