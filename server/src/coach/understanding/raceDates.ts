import { daysBetween, localDateOf, mondayOf, shiftDate, type LocalDate } from '@athlete/core/calendar';
import type { DistanceUnit } from '@athlete/core/units';
import { en } from 'chrono-node';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { BrainRequest } from '../request';
import { DAY, MONTH } from './calendarWords';
import { comingDate, daysIn, nearDate, PERIOD, weekdayNamed } from './dates';
import { anyOf, endsWith, lastWords, startsWith, type Mention, type Wording } from './wording';

const DAY_OF_MONTH =
  '(?<!sub |under )\\d{1,2}(?:st|nd|rd|th)?(?![.:]\\d| (?:km|mile|min|x|days?|runs?|weeks?|times)\\b)';
const CALENDAR_DATE = anyOf(`(?:${DAY} (?:, )?)?(?:the )?(
  \\d{4}[-/]\\d\\d?[-/]\\d\\d?|\\d\\d?[./-]\\d\\d?[./-]\\d{2,4}|\\d\\d?/\\d\\d?(?![/\\d]| (?:days|x|times|runs|min|split))|
  (?:${MONTH} (?:the )?${DAY_OF_MONTH}|${DAY_OF_MONTH} (?:of )?${MONTH})(?:(?: ,)? 20\\d\\d)?)`);
const VAGUE_MONTH = anyOf(
  `(in|by|for|this|next|early|mid|late|end of|last day of|start of|beginning of|middle of) (${MONTH})(?: (20\\d\\d))?`,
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
const ORDINAL_ALONE = anyOf(
  '(?:the |(?<=date (?:, |is )))(\\d\\d?)(?:st|nd|rd|th)(?! (?:day|run|session|week|time))',
);
const COUNTDOWN = [
  anyOf(
    `(?:in|within|(?<=have |got |ive )) ?(?:about |just |only |like |exactly |under |over )?${PERIOD}(?! a week| ago)`,
  ),
  anyOf(
    `${PERIOD} (?:away|out|from now|from today|to go|left|until|till|til|to train|to prepare|time|to (?:my|the|get ready))`,
  ),
];
const NEAR_DAY = anyOf(`(this|next|on|is|by) (?:coming )?(${DAY}|weekend|month|week)|(tomorrow)`);
const JUST_PASSED = anyOf(
  `yesterday|(?:a|\\d+) (?:days?|weeks?|months?) ago|last (?:week|weekend|month|${DAY})`,
);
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

function readNthWeekday(wording: Wording, { today, units }: BrainRequest): DateReading | undefined {
  const [nth] = wording.take(NTH_WEEKDAY);
  if (!nth) return undefined;
  const [place = '', name = '', month] = nth.groups;
  const rough = name.startsWith('week');
  const first = calendarDate(`${month} 28`, today, units)?.replace(/28$/, '01') ?? today;
  const days = [0, 1, 2, 3, 4]
    .map((week) => shiftDate(comingDate(rough ? 'sun' : weekdayNamed(name), first), week * 7))
    .filter((day) => day.slice(0, 7) === first.slice(0, 7));
  return { date: days.at(PLACES.findIndex((words) => words.includes(place)) - 1), rough };
}

function readCountdown(wording: Wording, today: LocalDate): DateReading | undefined {
  const [later] = wording.take(WEEKS_FROM_DAY, ({ before }) => !/\d (?:days|x|times|runs)$/.test(before));
  if (later) {
    const [weeks, day, dayAlone = ''] = later.groups;
    return { date: shiftDate(nearDate(day ?? dayAlone, today), daysIn([weeks, 'week'])) };
  }
  const isAhead = ({ before, after, groups, text }: Mention): boolean =>
    !PAST.test(lastWords(before, 3)) &&
    !startsWith('off|of running|of training').test(after) &&
    (groups[1] !== 'day' || /^in|away|out|until|till|to go|to my|to the|left|from/.test(text));
  for (const pattern of COUNTDOWN) {
    const [countdown] = wording.take(pattern, isAhead);
    if (countdown) return { date: shiftDate(today, daysIn(countdown.groups)) };
  }
  return undefined;
}

/** A day in the part of the year that is named: "late March", "this spring". */
function readTimeOfYear(wording: Wording, { today, units }: BrainRequest): LocalDate | undefined {
  const isAhead = ({ before }: Mention): boolean => !PAST.test(before);
  const [month] = wording.take(VAGUE_MONTH, isAhead);
  if (month) {
    const [part = '', name, year = ''] = month.groups;
    const day = /early|start|beginning/.test(part) ? 1 : /late|end|last/.test(part) ? 22 : 12;
    return calendarDate(`${name} ${day} ${year}`, today, units);
  }
  const year = Number(today.slice(0, 4));
  if (wording.take(EASTER).length > 0) return easterOf(easterOf(year) > today ? year : year + 1);
  const [season] = wording.take(SEASON, isAhead);
  if (season) return calendarDate(`${SEASONS[season.groups[0] ?? '']} 12`, today, units);
  const [end] = wording.take(END_OF_MONTH);
  return (
    end &&
    shiftDate(localDateOf(endOfMonth(addMonths(parseISO(today), end.groups[0] === 'next' ? 1 : 0))), -6)
  );
}

/** "The 25th": of the known race's month, or else the next to come. */
function readDayOfMonth(wording: Wording, { today, units, memory }: BrainRequest): DateReading | undefined {
  const [ordinal] = wording.take(ORDINAL_ALONE, ({ before }) => !/\bnot$/.test(before));
  if (!ordinal) return undefined;
  const inMonthOf = (date: LocalDate): string =>
    `${date.slice(0, 8)}${(ordinal.groups[0] ?? '').padStart(2, '0')}`;
  const nextMonth = shiftDate(`${today.slice(0, 8)}28`, 4);
  const date = inMonthOf(memory.race?.date ?? (inMonthOf(today) > today ? today : nextMonth));
  return calendarDate(date, today, units) ? { date } : { impossible: ordinal.text };
}

function readNearDay(wording: Wording, today: LocalDate, leads: RegExp): DateReading {
  const isLed = ({ index }: Mention): boolean => leads.test(wording.whole.slice(0, index).trim());
  if (wording.take(JUST_PASSED, isLed).length > 0) return { date: shiftDate(today, -1), rough: true };
  const [near] = wording.take(NEAR_DAY, ({ before }) => leads.test(before));
  if (!near) return {};
  const [which, name = 'tomorrow'] = near.groups;
  if (name === 'month') return { date: comingDate('sun', shiftDate(today, 28)), rough: true };
  const rough = name.startsWith('week');
  const date = nearDate(rough ? 'sunday' : name, today);
  const weekLater = which === 'next' && mondayOf(date) === mondayOf(today);
  return { date: shiftDate(date, weekLater ? 7 : 0), rough };
}

/** The day of a race or goal. Weekday names count only where `nearDays` leads to them, as "the race is" does. */
export function readDate(
  wording: Wording,
  request: BrainRequest,
  nearDays: RegExp,
  raceAt = Infinity,
): DateReading {
  const { today, units } = request;
  const typed = dateOfRace(wording.take(CALENDAR_DATE), raceAt, wording.whole)?.groups[0];
  if (typed) {
    const date = calendarDate(typed, today, units);
    return date ? { date } : { impossible: typed };
  }
  const counted = readNthWeekday(wording, request) ?? readCountdown(wording, today);
  if (counted) return counted;
  const about = readTimeOfYear(wording, request);
  if (about) return { date: comingDate('sun', about), rough: true };
  return readDayOfMonth(wording, request) ?? readNearDay(wording, today, nearDays);
}
