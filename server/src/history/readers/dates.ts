import type { LocalDate } from '@athlete/core/calendar';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { UnusableFile } from '../limits';
import { BadRow } from './cells';
import { quote } from './text';

export interface Moment {
  date: LocalDate;
  /** `HH:mm:ss` on the athlete's clock. Absent, like `epochMs`, where the cell has only a date. */
  time?: string;
  epochMs?: number;
}

type DayOrder = 'day first' | 'month first';

const LONGEST_DATE = 60;
const CLOCK =
  /(?:T|\b)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|GMT|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.]? ?(\d{1,2})[-/.]? ?(\d{1,2})\b/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)\b/;
/** Days since the end of 1899, as a spreadsheet shows a date that lost its format. */
const SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;

/** Hevy writes months in the phone's language. */
const MONTHS = new Map(
  ['fi', 'pl', 'da', 'sv', 'nl', 'pt', 'it', 'es', 'de', 'fr', 'en-GB', 'en-US'].flatMap((locale) =>
    (['short', 'long'] as const).flatMap((month) => {
      const names = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, index) => {
        const name = names.format(Date.UTC(2001, index)).toLowerCase().replace('.', '');
        return [name, index + 1] as const;
      });
    }),
  ),
);

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

/** Which of `03/04/2025`'s numbers is the day, told by the rest of the column. It throws where none tells. */
function dayOrderOf(cells: string[]): DayOrder {
  const dates = cells.flatMap((cell) => {
    const [, first, separator, second] = YEAR_LAST.exec(cell) ?? [];
    return first ? [{ cell, separator, first: Number(first), second: Number(second) }] : [];
  });
  const dayFirst = dates.find(({ first, second }) => first > 12 && second <= 12);
  const monthFirst = dates.find(({ first, second }) => second > 12 && first <= 12);
  const advice = 'Save the dates as YYYY-MM-DD, or export the file again.';
  if (dayFirst && monthFirst) {
    const examples = `${quote(dayFirst.cell)} and ${quote(monthFirst.cell)}`;
    throw new UnusableFile(`The dates mix day first and month first, as in ${examples}. ${advice}`);
  }
  const unclear = dates.find(({ first, second, separator }) => first !== second && separator !== '.');
  if (unclear && !dayFirst && !monthFirst) {
    throw new UnusableFile(
      `The date ${quote(unclear.cell)} is ambiguous: day or month may come first. ${advice}`,
    );
  }
  return monthFirst ? 'month first' : 'day first';
}

function yearMonthDay(text: string, order: DayOrder): (string | number | undefined)[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1);
  const [, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return order === 'day first' ? [year, second, first] : [year, first, second];
  // The last such word, because "mar" is also a Tuesday.
  const month = text
    .toLowerCase()
    .match(/\p{L}+/gu)
    ?.map((word) => MONTHS.get(word))
    .findLast(Boolean);
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length !== 2) return [];
  return numbers[0].length === 4 ? [numbers[0], month, numbers[1]] : [numbers[1], month, numbers[0]];
}

function fromSerial(cell: string): string {
  const seconds = Math.round((Number(cell.replace(',', '.')) - 25_569) * 86_400);
  return new Date(seconds * 1_000).toISOString().slice(0, /[.,]/.test(cell) ? 19 : 10);
}

function readMoment(cell: string, order: DayOrder, timeZone: string): Moment {
  const bad = (): BadRow => new BadRow(cell ? `${quote(cell)} is not a date.` : 'The date is missing.');
  if (cell.length > LONGEST_DATE) throw bad();
  const text = SERIAL.test(cell) ? fromSerial(cell) : cell;
  const clock = CLOCK.exec(text);
  const [year, month = NaN, day = NaN] = yearMonthDay(text.slice(0, clock?.index), order).map(Number);
  const fullYear = year !== undefined && year < 100 ? year + 2_000 : (year ?? NaN);
  const date = `${fullYear}-${twoDigits(month)}-${twoDigits(day)}`;
  if (!(fullYear >= 1_950 && fullYear <= 2_100) || new Date(date).getUTCDate() !== day) throw bad();
  if (!clock) return { date };

  const [, hourText, minute = '', second = '00', half, zone] = clock;
  const hour = half ? (Number(hourText) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hourText);
  const time = `${twoDigits(hour)}:${minute}:${second}`;
  const statedMs = Date.parse(`${date}T${time}${zone && /\d/.test(zone) ? zone : 'Z'}`);
  if (Number.isNaN(statedMs) || hour > 23) throw bad();
  const local = zone
    ? new TZDate(statedMs, timeZone)
    : new TZDate(fullYear, month - 1, day, hour, Number(minute), Number(second), timeZone);
  if (!zone) return { date, time, epochMs: local.getTime() };
  return { date: format(local, 'yyyy-MM-dd'), time: format(local, 'HH:mm:ss'), epochMs: statedMs };
}

/** A reader for the dates of one file, given all of them. Times with no zone are in `timeZone`. */
export function momentReader(cells: string[], timeZone: string): (cell: string) => Moment {
  const order = dayOrderOf([...new Set(cells)]);
  // Every set of a workout repeats its date.
  const known = new Map<string, Moment>();
  return (cell) => {
    const moment = known.get(cell) ?? readMoment(cell, order, timeZone);
    known.set(cell, moment);
    return moment;
  };
}
