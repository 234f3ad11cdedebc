import type { Page } from '@athlete/core/api/envelope';
import { idField, localDateField } from '@athlete/core/api/fields';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { EntryKind, TrainingChange, TrainingChanges } from '@athlete/core/api/training';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { notFound } from '../http/errors';
import { decodeCursor, encodeCursor, toPage } from '../http/paging';
import { findEntry, toRecord, type EntryKey, type Records } from './rows';

const CHANGES_PER_PAGE = 200;
const dateAndId = z.tuple([localDateField, idField]);
const revisionOnly = z.tuple([z.int().min(0)]);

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
    .select(['kind', 'id', 'rev', 'record'])
    .where('userId', '=', userId)
    .where('rev', '>', after)
    .orderBy('rev')
    .limit(CHANGES_PER_PAGE + 1),
);

export async function listChanges(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<TrainingChanges> {
  const [after] = decodeCursor(cursor, revisionOnly) ?? [0];
  const page = toPage(
    await selectChanges(db, { userId, after }),
    CHANGES_PER_PAGE,
    (row) => [row.rev],
    ({ kind, id, rev, record }) =>
      ({ kind, id, rev, record: record && toRecord({ id, rev, record }) }) as TrainingChange,
  );
  return { ...page, cursor: encodeCursor([page.items.at(-1)?.rev ?? after]) };
}
