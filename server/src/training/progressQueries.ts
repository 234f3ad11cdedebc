import type { EntryKind } from '@athlete/core/api/training';
import type { LocalDate } from '@athlete/core/calendar';
import type { NotNull } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { toRecord, type Records } from './rows';

interface Range {
  userId: string;
  from: LocalDate;
}

/** The entries of a range, with every change up to `rev` and perhaps some later ones. */
export interface KnownEntries {
  rev: number;
  workouts: Records['workout'][];
  runs: Records['run'][];
  /** How much JSON has been parsed for them. */
  characters: number;
}

const COLUMNS = ['kind', 'id', 'rev', 'date', 'record'] as const;
/** Naming the kinds lets a query on dates use their index. */
const KINDS: EntryKind[] = ['workout', 'run'];

const selectFromDate = prepared((db, { userId, from }: Range) =>
  db
    .selectFrom('trainingEntries')
    .select(COLUMNS)
    .where('userId', '=', userId)
    .where('kind', 'in', KINDS)
    .where('date', '>=', from),
);

const selectChanged = prepared((db, { userId, after }: { userId: string; after: number }) =>
  db.selectFrom('trainingEntries').select(COLUMNS).where('userId', '=', userId).where('rev', '>', after),
);

const selectEarlierDates = prepared((db, { userId, from }: Range) =>
  db
    .selectFrom('trainingEntries')
    .select('date')
    .distinct()
    .where('userId', '=', userId)
    .where('kind', 'in', KINDS)
    .where('date', '<', from)
    .$narrowType<{ date: NotNull }>(),
);

/** Reads only what changed since `known`, as a phone does. `rev` must have been read before this is called. */
export async function readEntries(
  db: Db,
  range: Range,
  rev: number,
  known?: KnownEntries,
): Promise<KnownEntries> {
  const rows = await (known ? selectChanged(db, { ...range, after: known.rev }) : selectFromDate(db, range));
  const changed = new Set(rows.map(({ id }) => id));
  const unchanged = <Entry extends { id: string }>(entries: Entry[] = []): Entry[] =>
    entries.filter(({ id }) => !changed.has(id));
  const entries = {
    rev,
    workouts: unchanged(known?.workouts),
    runs: unchanged(known?.runs),
    characters: known?.characters ?? 0,
  };
  for (const { kind, date, record, ...key } of rows) {
    if (record === null || date === null || date < range.from) continue;
    if (kind === 'workout') entries.workouts.push(toRecord<'workout'>({ ...key, record }));
    else entries.runs.push(toRecord<'run'>({ ...key, record }));
    entries.characters += record.length;
  }
  return entries;
}

/** The streak may have begun before the range. */
export async function readEarlierDates(db: Db, range: Range): Promise<LocalDate[]> {
  return (await selectEarlierDates(db, range)).map(({ date }) => date);
}
