import type { EntryKind } from '@athlete/core/api/training';
import type { LocalDate } from '@athlete/core/calendar';
import type { CountedHistory } from '@athlete/core/progress/summary';
import type { NotNull } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { toRecord } from './rows';

const selectFromDate = prepared(
  (db, { userId, kind, from }: { userId: string; kind: EntryKind; from: LocalDate }) =>
    db
      .selectFrom('trainingEntries')
      .select(['id', 'rev', 'record'])
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .where('date', '>=', from)
      .orderBy('date')
      .$narrowType<{ record: NotNull }>(),
);

const selectEarlierDates = prepared((db, { userId, from }: { userId: string; from: LocalDate }) =>
  db
    .selectFrom('trainingEntries')
    .select('date')
    .distinct()
    .where('userId', '=', userId)
    // Naming the kinds lets the index answer alone.
    .where('kind', 'in', ['workout', 'run'])
    .where('date', '<', from)
    .$narrowType<{ date: NotNull }>(),
);

/** Entries since `from` in full, and only the dates of older ones. */
export async function readHistory(db: Db, userId: string, from: LocalDate): Promise<CountedHistory> {
  const [workouts, runs, earlier] = await Promise.all([
    selectFromDate(db, { userId, kind: 'workout', from }),
    selectFromDate(db, { userId, kind: 'run', from }),
    selectEarlierDates(db, { userId, from }),
  ]);
  return {
    workouts: workouts.map(toRecord<'workout'>),
    runs: runs.map(toRecord<'run'>),
    earlierDates: earlier.map(({ date }) => date),
  };
}
