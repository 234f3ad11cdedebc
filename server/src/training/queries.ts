import type { Page } from '@athlete/core/api/envelope';
import { idField, localDateField } from '@athlete/core/api/fields';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { EntryKind, TrainingChange, TrainingChanges } from '@athlete/core/api/training';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { ApiError, notFound } from '../http/errors';
import { decodeCursor, encodeCursor, toPage } from '../http/paging';
import { currentRevision } from './revisions';
import { findEntry, toRecord, type EntryKey, type Records } from './rows';

const CHANGES_PER_PAGE = 200;
const dateAndId = z.tuple([localDateField, idField]);
const revisionAndTime = z.tuple([z.int().min(0), z.int()]);
/** Between the clocks of processes that share a database. */
const CLOCK_SKEW_MS = 60_000;

type LiveRow = { id: string; rev: number; date: string; record: string };

function newestFirst(
  db: Db,
  userId: string,
  kind: EntryKind,
): SelectQueryBuilder<Tables, 'trainingEntries', LiveRow> {
  return db
    .selectFrom('trainingEntries')
    .select(['id', 'rev', 'date', 'record'])
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .where('date', 'is not', null)
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .$narrowType<{ date: NotNull; record: NotNull }>();
}

/** All of an athlete's workouts or run summaries, newest date first. */
export async function listEntries<Kind extends EntryKind>(
  db: Db,
  userId: string,
  kind: Kind,
): Promise<Records[Kind][]> {
  return (await newestFirst(db, userId, kind).execute()).map(toRecord<Kind>);
}

export async function pageEntries<Kind extends EntryKind>(
  db: Db,
  userId: string,
  kind: Kind,
  cursor: string | undefined,
): Promise<Page<Records[Kind]>> {
  const after = decodeCursor(cursor, dateAndId);
  let query = newestFirst(db, userId, kind).limit(PAGE_SIZE + 1);
  if (after) query = query.where((eb) => eb(eb.refTuple('date', 'id'), '<', eb.tuple(...after)));
  return toPage(await query.execute(), PAGE_SIZE, (row) => [row.date, row.id], toRecord<Kind>);
}

export async function readEntry<Kind extends EntryKind>(
  db: Db,
  key: EntryKey,
  kind: Kind,
): Promise<Records[Kind]> {
  const row = await findEntry(db, key);
  if (row?.kind !== kind || row.record === null) throw notFound(kind);
  return toRecord<Kind>({ ...row, record: row.record });
}

const selectChanges = prepared((db, { userId, after }: { userId: string; after: number }) =>
  db
    .selectFrom('trainingEntries')
    .select(['kind', 'id', 'rev', 'changedAt', 'record'])
    .where('userId', '=', userId)
    .where('rev', '>', after)
    .orderBy('rev')
    .limit(CHANGES_PER_PAGE + 1),
);

const selectLastSeen = prepared((db, { userId, after }: { userId: string; after: number }) =>
  db
    .selectFrom('trainingEntries')
    .select('changedAt')
    .where('userId', '=', userId)
    .where('rev', '<=', after)
    .orderBy('rev', 'desc')
    .limit(1),
);

/** After a restore from backup, a cursor's revision is still to come or has been handed out a second time. */
export async function isRewound(db: Db, userId: string, after: number, seenAt: number): Promise<boolean> {
  if (after > (await currentRevision(db, userId))) return true;
  const [lastSeen] = await selectLastSeen(db, { userId, after });
  return lastSeen !== undefined && lastSeen.changedAt > seenAt + CLOCK_SKEW_MS;
}

export async function listChanges(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<TrainingChanges> {
  const [after, seenAt] = decodeCursor(cursor, revisionAndTime) ?? [0, 0];
  if (await isRewound(db, userId, after, seenAt)) {
    throw new ApiError(410, 'rewound', 'The server was restored from a backup. Pull again without a cursor.');
  }
  const rows = await selectChanges(db, { userId, after });
  const shown = rows.slice(0, CHANGES_PER_PAGE);
  const last = shown.at(-1);
  const reached = encodeCursor(last ? [last.rev, last.changedAt] : [after, seenAt]);
  const items = shown.map(
    ({ kind, id, rev, record }) =>
      ({ kind, id, rev, record: record && toRecord({ id, rev, record }) }) as TrainingChange,
  );
  return { items, nextCursor: rows.length > shown.length ? reached : null, cursor: reached };
}
