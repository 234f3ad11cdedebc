import type { EntryKind } from '@athlete/core/api/training';
import type { LocalDate } from '@athlete/core/calendar';
import type { NotNull } from 'kysely';
import { prepared } from '../db/prepared';

/** Naming the kinds lets a query on dates use their index. */
const KINDS: EntryKind[] = ['workout', 'run'];

export const selectBetween = prepared((db, range: { userId: string; from: LocalDate; to: LocalDate }) =>
  db
    .selectFrom('trainingEntries')
    .select(['kind', 'id', 'rev', 'date', 'record'])
    .where('userId', '=', range.userId)
    .where('kind', 'in', KINDS)
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .$narrowType<{ date: NotNull; record: NotNull }>(),
);

/** A deleted entry has no date. */
export const selectChanged = prepared((db, { userId, after }: { userId: string; after: number }) =>
  db
    .selectFrom('trainingEntries')
    .select(['id', 'date'])
    .where('userId', '=', userId)
    .where('rev', '>', after),
);

export const selectEarlierDates = prepared((db, { userId, from }: { userId: string; from: LocalDate }) =>
  db
    .selectFrom('trainingEntries')
    .select('date')
    .distinct()
    .where('userId', '=', userId)
    .where('kind', 'in', KINDS)
    .where('date', '<', from)
    .$narrowType<{ date: NotNull }>(),
);
