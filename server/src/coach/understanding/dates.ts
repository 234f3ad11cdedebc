import { WEEKDAYS, type Weekday } from '@athlete/core/api/coachPlan';
import {
  daysBetween,
  localDateOf,
  mondayOf,
  shiftDate,
  weekdayOf,
  type LocalDate,
} from '@athlete/core/calendar';
import type { DistanceUnit } from '@athlete/core/units';
import { en } from 'chrono-node';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { BrainRequest } from '../request';
import { DAY, MONTH } from './normalise';
import { anyOf, endsWith, lastWords, NUMBER, startsWith, type Mention, type Wording } from './wording';

export interface Span {
  from: LocalDate;
  until: LocalDate;
}

export const weekdayOn = (date: LocalDate): Weekday => WEEKDAYS[weekdayOf(date)] ?? 'mon';

/** "monday" as the API spells it. */
export const weekdayNamed = (name: string): Weekday => WEEKDAYS.find((day) => name.startsWith(day)) ?? 'mon';

/** The first such weekday, counting from today itself. */
export function comingDate(day: Weekday, today: LocalDate): LocalDate {
  return shiftDate(today, (WEEKDAYS.indexOf(day) - weekdayOf(today) + 7) % 7);
}

/** The date meant by "today", "tomorrow" or a weekday's name. */
export function nearDate(word: string, today: LocalDate): LocalDate {
  if (word === 'today') return today;
  return word === 'tomorrow' ? shiftDate(today, 1) : comingDate(weekdayNamed(word), today);
}

export const PERIOD = `(${NUMBER}|an?)(?:(?:-| to | or )\\d+)? (?:more |whole |full )?(day|week|month|year)s?`;
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 30.4, year: 365 };

/** The days in a match of `PERIOD`. */
export function daysIn([count, unit = 'day']: (string | undefined)[]): number {
  return Math.min(3_650, Math.round((Number(count) || 1) * (DAYS_IN[unit] ?? 1)));
}

const DAY_OF_MONTH =
  '(?<!sub |under )\\d{1,2}(?:st|nd|rd|th)?(?![.:]\\d| (?:km|mile|min|x|days?|runs?|weeks?|times)\\b)';
const CALENDAR_DATE = anyOf(`(?:${DAY} (?:, )?)?(?:the )?(
  \\d{4}[-/]\\d\\d?[-/]\\d\\d?|\\d\\d?[./-]\\d\\d?[./-]\\d{2,4}|\\d\\d?/\\d\\d?(?![/\\d]| (?:days|x|times|runs|min|split))|
  (?:${MONTH} (?:the )?${DAY_OF_MONTH}|${DAY_OF_MONTH} (?:of )?${MONTH})(?:(?: ,)? 20\\d\\d)?)`);
const VAGUE_MONTH = anyOf(
  `(in|by|for|this|next|early|mid|late|end of|start of|beginning of|middle of) (${MONTH})(?: (20\\d\\d))?`,
);
const PLACES = [['last'], ['first', '1st'], ['second', '2nd'], ['third', '3rd'], ['fourth', '4th']];
const NTH_WEEKDAY = anyOf(`(${PLACES.flat().join('|')}) (${DAY}|weekend|week) (?:in|of) (${MONTH})`);
/** "Sunday week", "two weeks on Sunday", "the Sunday after next". */
const WEEKS_FROM_DAY = anyOf(
  `(\\d\\d?|a) weeks? (?:on|from|this) (?:this |next )?(${DAY}|tomorrow)|(?<!every |a )(${DAY}) (?:week|after next)`,
);
/** Their middles, north of the equator. */
const SEASONS: Record<string, string> = {
  spring: 'april',
  summer: 'july',
  autumn: 'october',
  fall: 'october',
};
const SEASON = anyOf(`(?:this|next|in|the|a|an) (${Object.keys(SEASONS).join('|')})`);
const EASTER = anyOf('(?:by|on|at|about|for) easter(?: sunday| weekend)?');
const END_OF_MONTH = anyOf('end of (the|this|next) month');
const ORDINAL_ALONE = anyOf('the (\\d\\d?)(?:st|nd|rd|th)(?! (?:day|run|session|week|time))');
const COUNTDOWN = [
  anyOf(
    `(?:in|within|(?<=have |got |ive )) ?(?:about |just |only |like |exactly |under |over )?${PERIOD}(?! a week| ago)`,
  ),
  anyOf(
    `${PERIOD} (?:away|out|from now|from today|to go|left|until|till|til|to train|to prepare|time|to (?:my|the|get ready))`,
  ),
];
const NEAR_DAY = anyOf(`(this|next|on|is|by) (?:coming )?(${DAY}|weekend|month|week)|(tomorrow)`);
const PAST = anyOf('never|havent|hasnt|not|missed|first time|did|ran|was');

export interface DateReading {
  date?: LocalDate;
  /** The date was inferred from something like "in April". */
  rough?: boolean;
  /** What was typed, where it names no real day. */
  impossible?: string;
}

function calendarDate(text: string, today: LocalDate, units: DistanceUnit): LocalDate | undefined {
  // 4/5 is the fifth of April where people run in miles.
  const parser = units === 'mi' || /[a-z]/.test(text) ? en.casual : en.GB;
  const [found] = parser.parse(text.replace(' the ', ' '), parseISO(`${today}T12:00`), { forwardDate: true });
  if (!found?.start.isCertain('day')) return undefined;
  const date = localDateOf(found.start.date());
  // With no year, a day of the last few weeks is one that has passed rather than next year's.
  const hasJustPassed = !found.start.isCertain('year') && daysBetween(today, date) > 335;
  return hasJustPassed ? localDateOf(subYears(found.start.date(), 1)) : date;
}

/** Gauss's rule, which holds from 1982 to 2048. */
function easterOf(year: number): LocalDate {
  const fullMoon = shiftDate(`${year}-03-21`, (19 * (year % 19) + 24) % 30);
  return comingDate('sun', shiftDate(fullMoon, 1));
}

const OF_ANOTHER_EVENT = anyOf(
  '(?:not|from|instead of|since|until)$|did|ran|started|starting|birthday is|holiday|vacation|away|tune up|warm up race|(?<!it |race |date )was',
);
const CORRECTS = anyOf('sorry|mean|meant|actually|now|moved|changed|rescheduled|postponed');

/** Of several dates, a correction counts, or else the first that comes after the race is named at `raceAt`. */
function dateOfRace(dates: Mention[], raceAt: number, message: string): Mention | undefined {
  const possible = dates.filter(({ before }) => !OF_ANOTHER_EVENT.test(lastWords(before, 6)));
  const [first] = possible;
  const last = possible.at(-1);
  if (!first || !last)
    return dates.length === 1 && !endsWith('not|from|since').test(dates[0]?.before ?? '')
      ? dates[0]
      : undefined;
  if (CORRECTS.test(message.slice(first.index, last.index))) return last;
  return possible.find(({ index }) => index > raceAt) ?? last;
}

/** The day of a race or goal. Weekday names count only when `nearDays` says that they speak of the race. */
export function readDate(
  wording: Wording,
  { today, units, memory }: BrainRequest,
  nearDays: RegExp,
  raceAt = Infinity,
): DateReading {
  const typed = dateOfRace(wording.take(CALENDAR_DATE), raceAt, wording.whole)?.groups[0];
  if (typed) {
    const date = calendarDate(typed, today, units);
    return date ? { date } : { impossible: typed };
  }

  const [nth] = wording.take(NTH_WEEKDAY);
  if (nth) {
    const [place = '', name = '', month] = nth.groups;
    const first = calendarDate(`${month} 28`, today, units)?.replace(/28$/, '01') ?? today;
    const days = [0, 1, 2, 3, 4].map((week) =>
      shiftDate(comingDate(name.startsWith('week') ? 'sun' : weekdayNamed(name), first), week * 7),
    );
    const inMonth = days.filter((day) => day.slice(0, 7) === first.slice(0, 7));
    return {
      date: inMonth.at(PLACES.findIndex((words) => words.includes(place)) - 1),
      rough: name.startsWith('week'),
    };
  }

  const [later] = wording.take(WEEKS_FROM_DAY, ({ before }) => !/\d (?:days|x|times|runs)$/.test(before));
  if (later) {
    const [weeks, day, dayAlone = ''] = later.groups;
    return { date: shiftDate(nearDate(day ?? dayAlone, today), daysIn([weeks, 'week'])) };
  }

  for (const pattern of COUNTDOWN) {
    const [countdown] = wording.take(
      pattern,
      ({ before, after, groups, text }) =>
        !PAST.test(lastWords(before, 3)) &&
        !startsWith('off|of running|of training').test(after) &&
        (groups[1] !== 'day' || /^in|away|out|until|till|to go|from/.test(text)),
    );
    if (countdown) return { date: shiftDate(today, daysIn(countdown.groups)) };
  }

  const [month] = wording.take(VAGUE_MONTH, ({ before }) => !PAST.test(before));
  if (month) {
    const [part = '', name, year = ''] = month.groups;
    const day = /early|start|beginning/.test(part) ? 1 : /late|end/.test(part) ? 22 : 12;
    const date = calendarDate(`${name} ${day} ${year}`, today, units);
    if (date) return { date: comingDate('sun', date), rough: true };
  }

  if (wording.take(EASTER).length > 0) {
    const year = Number(today.slice(0, 4));
    return { date: easterOf(year) > today ? easterOf(year) : easterOf(year + 1), rough: true };
  }

  const [season] = wording.take(SEASON, ({ before }) => !PAST.test(before));
  const middle = season && calendarDate(`${SEASONS[season.groups[0] ?? '']} 12`, today, units);
  if (middle) return { date: comingDate('sun', middle), rough: true };

  const [end] = wording.take(END_OF_MONTH);
  if (end) {
    const lastDay = endOfMonth(addMonths(parseISO(today), end.groups[0] === 'next' ? 1 : 0));
    return { date: comingDate('sun', shiftDate(localDateOf(lastDay), -6)), rough: true };
  }

  const [ordinal] = wording.take(ORDINAL_ALONE, ({ before }) => !/\bnot$/.test(before));
  if (ordinal) {
    const day = (ordinal.groups[0] ?? '').padStart(2, '0');
    const inMonthOf = (date: LocalDate): string => `${date.slice(0, 8)}${day}`;
    const text = inMonthOf(
      memory.race?.date ?? (inMonthOf(today) > today ? today : shiftDate(`${today.slice(0, 8)}28`, 4)),
    );
    return calendarDate(text, today, units) ? { date: text } : { impossible: ordinal.text };
  }
  if (
    wording.take(anyOf(`yesterday|last (?:week|weekend|month|${DAY})`), ({ index }) =>
      nearDays.test(wording.whole.slice(0, index).trim()),
    ).length > 0
  ) {
    return { date: shiftDate(today, -1), rough: true };
  }

  const [near] = wording.take(NEAR_DAY, ({ before }) => nearDays.test(before));
  if (!near) return {};
  const [which, name = 'tomorrow'] = near.groups;
  if (name === 'month') return { date: comingDate('sun', shiftDate(today, 28)), rough: true };
  const rough = name.startsWith('week');
  const date = nearDate(rough ? 'sunday' : name, today);
  const weekLater = which === 'next' && mondayOf(date) === mondayOf(today);
  return { date: shiftDate(date, weekLater ? 7 : 0), rough };
}

const FOR_PERIOD = anyOf(`(?:for|next|away|travell?ing) (?:the )?(?:next )?${PERIOD}(?! a week)`);
const UNTIL_DAY = anyOf(`(?:until|till|til) (?:next |this )?(${DAY}|tomorrow)`);

/** The days that a passing circumstance covers: "today", "all week", "for 10 days". */
export function readSpan(wording: Wording, today: LocalDate, isPassing: boolean): Span | undefined {
  const lasting = (days: number, from = today): Span => ({ from, until: shiftDate(from, days - 1) });
  if (isPassing) {
    const [period] = wording.take(FOR_PERIOD);
    if (period) return lasting(daysIn(period.groups));
  }
  const [end] = wording.take(
    UNTIL_DAY,
    ({ before }) => !endsWith(`${DAY}|move.*|postpone.*|push.*`).test(before),
  );
  if (end) return { from: today, until: nearDate(end.groups[0] ?? 'today', today) };
  if (wording.has(/\bnext week\b/)) return lasting(7, shiftDate(mondayOf(today), 7));
  if (
    wording.has(
      anyOf(
        '(?:this|all|(?<!across |over |through )the|easy|easier|light|lighter|recovery|deload|down) week',
      ),
    )
  )
    return lasting(7);
  if (wording.has(/\btomorrow\b/))
    return wording.has(/\btoday\b/) ? lasting(2) : lasting(1, shiftDate(today, 1));
  return wording.has(anyOf('today|right now')) ? lasting(1) : undefined;
}
