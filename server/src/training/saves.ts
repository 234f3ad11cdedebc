import { isDeepStrictEqual } from 'node:util';
import type { RunSummary } from '@athlete/core/api/runs';
import type { EntryKind, RunSave, Tombstone, WorkoutSave } from '@athlete/core/api/training';
import type { Workout } from '@athlete/core/api/workouts';
import { applyRunEdit } from '@athlete/core/runEdit';
import { toInstant } from '../db/instants';
import type { Db } from '../db/tables';
import type { TrainingEntriesTable } from '../db/tables/training';
import { conflict, invalid, notFound, type ApiError } from '../http/errors';
import type { Services } from '../services';
import { changeTraining, takeRevisions } from './revisions';
import { packRoute, unpackRoute } from './routeCodec';
import {
  findEntry,
  findPackedRoute,
  putEntry,
  runJson,
  toRecord,
  workoutJson,
  type EntryKey,
  type Records,
} from './rows';

type Stored = TrainingEntriesTable | undefined;

const LONGEST_RUN_MS = 30 * 86_400_000;

const stale = (kind: EntryKind): ApiError =>
  conflict(`This ${kind} was changed or deleted on another device.`);

function liveRecord<Kind extends EntryKind>(stored: Stored, kind: Kind): Records[Kind] | undefined {
  if (stored && stored.kind !== kind) throw conflict(`This id belongs to a ${stored.kind}.`);
  return stored?.record ? toRecord<Kind>({ ...stored, record: stored.record }) : undefined;
}

/** Whether saving `json` would change nothing, as when a request is sent again because its reply was lost. */
function isReplay(stored: Stored, json: string): boolean {
  const content = (record: string): unknown => ({ ...(JSON.parse(record) as object), updatedAt: null });
  return stored?.record != null && isDeepStrictEqual(content(stored.record), content(json));
}

export function saveWorkout(
  { db, now }: Services,
  key: EntryKey,
  { baseRev, ...content }: WorkoutSave,
): Promise<Workout> {
  return changeTraining(db, key.userId, async (trx) => {
    const stored = await findEntry(trx, key);
    const before = liveRecord(stored, 'workout');
    const record = workoutJson(content, before?.createdAt ?? toInstant(now()), now());
    if (before && isReplay(stored, record)) return before;
    if (stored && stored.rev !== baseRev) throw stale('workout');
    const rev = await takeRevisions(trx, key.userId);
    await putEntry(trx, { ...key, kind: 'workout', rev, changedAt: now(), date: content.date, record });
    return toRecord<'workout'>({ id: key.id, rev, record });
  });
}

async function markRoute(trx: Db, { userId, id }: EntryKey, deletedAt: number | null): Promise<void> {
  await trx
    .updateTable('runRoutes')
    .set({ deletedAt })
    .where('userId', '=', userId)
    .where('runId', '=', id)
    .execute();
}

async function putRoute(trx: Db, { userId, id }: EntryKey, fixes: Buffer): Promise<void> {
  await trx
    .insertInto('runRoutes')
    .values({ userId, runId: id, deletedAt: null, fixes })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'runId'])
        .doUpdateSet((eb) => ({ deletedAt: null, fixes: eb.ref('excluded.fixes') })),
    )
    .execute();
}

export async function saveRun(
  { db, now }: Services,
  key: EntryKey,
  { baseRev, ...content }: RunSave,
): Promise<RunSummary> {
  const spanMs = Date.parse(content.endedAt) - Date.parse(content.startedAt);
  if (spanMs < 0) throw invalid('endedAt', 'A run cannot end before it starts.');
  if (spanMs > LONGEST_RUN_MS) throw invalid('endedAt', 'A run lasts 30 days at most.');

  // Measuring a long route takes a while, so it is done before the turn to write, and checked again there.
  for (;;) {
    const stored = await findEntry(db, key);
    const before = liveRecord(stored, 'run');
    const oldRoute = stored && (await findPackedRoute(db, key));
    if (!before && !oldRoute && !content.route && content.distanceM === undefined) {
      throw invalid('distanceM', 'Give the distance, or a route to measure it from.');
    }
    const { summary, route } = applyRunEdit(
      content,
      before,
      oldRoute && !content.route ? unpackRoute(oldRoute) : undefined,
    );
    const record = runJson(summary);
    const newRoute = route && packRoute(route);
    if (before && isReplay(stored, record) && (!newRoute || oldRoute?.equals(newRoute))) return before;
    if (stored && stored.rev !== baseRev) throw stale('run');
    if (before?.hasRoute && content.route?.length && !summary.hasRoute) {
      throw invalid(
        'route',
        'No usable fix lies between startedAt and endedAt. Leave it out to keep the stored route.',
      );
    }

    const saved = await changeTraining(db, key.userId, async (trx) => {
      if ((await findEntry(trx, key))?.rev !== stored?.rev) return undefined;
      const rev = await takeRevisions(trx, key.userId);
      await putEntry(trx, { ...key, kind: 'run', rev, changedAt: now(), date: content.date, record });
      if (newRoute) await putRoute(trx, key, newRoute);
      else if (stored && !before) await markRoute(trx, key, null);
      return toRecord<'run'>({ id: key.id, rev, record });
    });
    if (saved) return saved;
  }
}

/** Leaves a tombstone. Without `baseRev` it deletes whatever is stored. */
export function deleteEntry(
  { db, now }: Services,
  key: EntryKey,
  kind: EntryKind,
  baseRev: number | undefined,
): Promise<Tombstone> {
  return changeTraining(db, key.userId, async (trx) => {
    const stored = await findEntry(trx, key);
    if (stored?.kind !== kind) throw notFound(kind);
    if (stored.record === null) return { id: key.id, rev: stored.rev };
    if (baseRev !== undefined && baseRev !== stored.rev) throw stale(kind);
    const rev = await takeRevisions(trx, key.userId);
    await putEntry(trx, { ...key, kind, rev, changedAt: now(), date: null, record: null });
    if (kind === 'run') await markRoute(trx, key, now());
    return { id: key.id, rev };
  });
}
