// A range's progress in periods of eight weeks, so that an edit costs one period however long the history is.
import type { ProgressRange } from '@athlete/core/api/progress';
import { weekIndexOf, type LocalDate } from '@athlete/core/calendar';
import { summarizePeriod, type Period } from '@athlete/core/progress/periods';
import { joinPeriods, rangeFilter, rangeStart } from '@athlete/core/progress/summary';
import type { Db } from '../db/tables';
import { selectBetween, selectChanged, selectEarlierDates } from './progressQueries';
import { toRecord } from './rows';

const WEEKS_PER_PERIOD = 8;
const LAST_DATE = '9999-12-31';

export interface ProgressRequest {
  userId: string;
  weeks: ProgressRange;
  today: LocalDate;
}

/** Its points are already JSON, as they are most of a reply. */
export interface KeptPeriod extends Period<string> {
  number: number;
  datesById: ReadonlyMap<string, LocalDate>;
}

type Row = Awaited<ReturnType<typeof selectBetween>>[number];

const periodOf = (date: LocalDate): number => Math.floor(weekIndexOf(date) / WEEKS_PER_PERIOD);

function toPeriod([number, rows]: [number, Row[]]): KeptPeriod {
  const { trends, ...totals } = summarizePeriod({
    workouts: rows.filter(({ kind }) => kind === 'workout').map(toRecord<'workout'>),
    runs: rows.filter(({ kind }) => kind === 'run').map(toRecord<'run'>),
  });
  return {
    ...totals,
    trends: trends.map(({ name, points }) => ({
      name,
      points: points.map((point) => JSON.stringify(point)),
    })),
    number,
    datesById: new Map(rows.map(({ id, date }) => [id, date])),
  };
}

export async function readPeriods(
  db: Db,
  { userId, weeks, today }: ProgressRequest,
  from = rangeStart(weeks, today),
  to = LAST_DATE,
): Promise<KeptPeriod[]> {
  const rowsByPeriod = new Map<number, Row[]>();
  for (const row of (await selectBetween(db, { userId, from, to })).filter(rangeFilter(weeks, today))) {
    const number = periodOf(row.date);
    const rows = rowsByPeriod.get(number) ?? [];
    rows.push(row);
    rowsByPeriod.set(number, rows);
  }
  return [...rowsByPeriod].map(toPeriod);
}

/** Reads again the periods that an entry has entered, left or changed in since a revision, and any between them. */
export async function updatePeriods(
  db: Db,
  request: ProgressRequest,
  periods: KeptPeriod[],
  after: number,
): Promise<KeptPeriod[]> {
  const changed = await selectChanged(db, { userId: request.userId, after });
  const ids = new Set(changed.map(({ id }) => id));
  const newDates = changed.flatMap(({ date }) => date ?? []);
  const entered = new Set(newDates.map(periodOf));
  const dates = periods
    .filter(({ number, datesById }) => entered.has(number) || [...datesById.keys()].some((id) => ids.has(id)))
    .flatMap(({ datesById }) => [...datesById.values()])
    .concat(newDates)
    .sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return periods;
  const [first, last] = [periodOf(from), periodOf(to)];
  const others = periods.filter(({ number }) => number < first || number > last);
  return others.concat(await readPeriods(db, request, from, to));
}

export async function writeProgress(
  db: Db,
  { userId, weeks, today }: ProgressRequest,
  periods: KeptPeriod[],
): Promise<Buffer> {
  const earlier = await selectEarlierDates(db, { userId, from: rangeStart(weeks, today) });
  const { exercises, ...rest } = joinPeriods(
    periods.toSorted((a, b) => a.number - b.number),
    earlier.map(({ date }) => date),
    weeks,
    today,
  );
  const trends = exercises.map(
    ({ name, points }) => `{"name":${JSON.stringify(name)},"points":[${points.join()}]}`,
  );
  return Buffer.from(`${JSON.stringify(rest).slice(0, -1)},"exercises":[${trends.join()}]}`);
}
