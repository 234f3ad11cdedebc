import { WEEKDAYS, type Weekday } from '@athlete/core/api/coachPlan';
import { DAY } from './calendarWords';
import { weekdayNamed } from './dates';
import { COMMITMENT, readDayLists, stanceOf, type DayListing, type DayStance } from './dayStance';
import { normalise } from './normalise';
import { readLongRunDay, readMove, type Move } from './placing';
import { JUST_THESE, turnsDown } from './stance';
import { anyOf, clausesOf, endsWith, startsWith, Wording } from './wording';

export interface WeekdayReading {
  /** Days named for training. */
  on: Weekday[];
  /** No other day will do. */
  exclusive: boolean;
  /** Each of `on` is meant to be used, rather than being available. */
  each: boolean;
  /** `on` is given as the very days of the count before it: "twice a week, on Monday, Wednesday and Friday". */
  spellsOut: boolean;
  off: Weekday[];
  /** Days given back: "Mondays are fine now". */
  freed: Weekday[];
  runDays: Weekday[];
  liftDays: Weekday[];
  longRunDay?: Weekday;
  move?: Move;
}

const noWeekdays = (): WeekdayReading => ({
  on: [],
  exclusive: false,
  each: false,
  spellsOut: false,
  off: [],
  freed: [],
  runDays: [],
  liftDays: [],
});

const RANGE = `(${DAY}) (?:to|through|thru|till|until) (${DAY})`;

function daysIn(text: string): Weekday[] {
  const days = [...text.matchAll(new RegExp(DAY, 'g'))].map(([name]) => weekdayNamed(name));
  for (const [, first = '', last = ''] of text.matchAll(new RegExp(RANGE, 'g'))) {
    const start = WEEKDAYS.indexOf(weekdayNamed(first));
    const twoWeeks = [...WEEKDAYS, ...WEEKDAYS];
    days.push(...twoWeeks.slice(start, twoWeeks.indexOf(weekdayNamed(last), start)));
  }
  if (/weekend/.test(text)) days.push('sat', 'sun');
  if (/weekday/.test(text)) days.push(...WEEKDAYS.slice(0, 5));
  return WEEKDAYS.filter((day) => days.includes(day));
}

const NOT_A_PLAN_DAY = anyOf(
  `(?:last|since|(?<!apart |aside |away )from|after|starting|start|starts|beginning|by|race(?: is)?|did \\w+(?: on)?|missed(?: \\w+){0,3}|skipped(?: \\w+){0,3})(?: on| next| this)? (?:${DAY}|weekend)(?! (?:to|through|thru|till|until) ${DAY})`,
);

const ADDS_A_DAY = new RegExp(
  `^(?:(?:oh|and|or|nor|also|same|for|with|goes|plus|on|,) )*(?:${DAY}|weekend)(?: (?:too|either|as well|also|neither|\\.))*$`,
);
const OTHER_DAYS = anyOf(
  '(?:on|the|\\d) (?:other|remaining) (?:\\d )?days(?! (?:are )?(?:off|rest))|around (?:that|those|them|it)|not (?:those|these|then)|(?:nothing|no \\w+|cant \\w+)(?: on)? (?:that day|those days)',
);
const LIFTS_OR_RUNS = anyOf('run|runs|lift|gym|train|only|workout');
const TRAINS = anyOf('run|runs|lift|gym|train|workout|sessions?|days?|plan|x|times');
const WORK = anyOf('work|working|school|office|uni|job');
const AROUND_WORK = anyOf('(?:before|after) (?:work|school)|mornings?|evenings?|lunch\\w*');
const NO_OTHERS = anyOf(`${JUST_THESE}|except`);
const THATS_ALL = anyOf('(?:thats|that is) (?:all|it|the lot)(?= ,|$)|nothing else|no other days?');
const RECALLS = anyOf(
  'did|ran|was|were|had|went|(?<!never )trained|raced|lifted|played|used to|benched|squatted',
);

/** "Or Thursdays" carries on from "no Mondays". */
function continuesExclusion(text: string, previous?: string): boolean {
  if (previous === undefined || !ADDS_A_DAY.test(text)) return false;
  return /^n?or\b|either/.test(text) || readWeekdays(new Wording(normalise(previous))).off.length > 0;
}

/** "Camping this weekend" sets the scene. */
const isScenery = (words: string): boolean =>
  !/\b(?:cant|no|not|off|out|away|busy|only)\b/.test(words) && !TRAINS.test(words);

/** The stance of one list among the others of its message, or undefined for days that are only recalled. */
function stanceAmong(
  listing: DayListing,
  sessions: number,
  { off, freed }: WeekdayReading,
  message: string,
): DayStance | undefined {
  const { text, index, before, after, followed } = listing;
  // "… and I'm useless on those days".
  const later = clausesOf(message.slice(index + text.length))
    .slice(0, 3)
    .find(
      (clause) =>
        /\b(?:those|these|that day)\b|\b(?:train|run|lift|workout|exercise|anything) then$/.test(clause) &&
        !anyOf(`${DAY}|weekend`).test(clause),
    );
  if (
    later &&
    (turnsDown(later) || /\b(?:useless|dead|wrecked|zombie|busy|out)\b/.test(later)) &&
    !/\b(?:only|other than|except|apart from)\b/.test(later)
  )
    return 'off';
  // "Mondays are out, and so are Sundays".
  if (
    off.length > 0 &&
    after === '' &&
    !/weekend is$/.test(message.slice(0, index).trimEnd()) &&
    /^(?:(?:as |nor |neither )?(?:is|are)|ditto|same (?:for|with|goes for))$/.test(before)
  )
    return 'off';
  // "Fridays are fine, it's Mondays".
  if (freed.length > 0 && /^its(?: actually)?$/.test(before)) return 'off';
  // "I swim on Mondays, so two runs on other days".
  if (off.length === 0 && !followed && OTHER_DAYS.test(message) && !LIFTS_OR_RUNS.test(before)) return 'off';
  const days = daysIn(text).length;
  // "My evening class starts next week, every Wednesday".
  const standsAlone = days === 1 && /^(?:every|on|its)?$/.test(before) && after === '';
  if (standsAlone && COMMITMENT.test(message) && !TRAINS.test(message)) return 'off';
  const stance = stanceOf(listing, days < sessions);
  // Nearly everyone works from Monday to Friday, and trains around it.
  const isWorkingWeek = days === 5 && WORK.test(`${before} ${after}`) && !turnsDown(`${before} ${after}`);
  if (stance === 'off' && isWorkingWeek && (sessions > 2 || AROUND_WORK.test(message))) return undefined;
  // "It's Tuesday, Thursday and Sunday now" is a whole new week, where "Sunday is fine now" adds a day.
  if (stance === 'freed' && days > 2 && after === 'now') return 'on';
  const isRecalled =
    stance === 'on' && RECALLS.test(before) && !/\b(?:only|thinking|hoping|can)\b/.test(before);
  return isRecalled || (stance === 'on' && /^why(?: on)?$/.test(before)) || /\b(?:didnt|wasnt)\b/.test(before)
    ? undefined
    : stance;
}

function addTrainingDays(
  { text, index, before, after, next }: DayListing,
  kindsFollow: boolean,
  message: string,
  reading: WeekdayReading,
): void {
  const days = daysIn(text);
  reading.on.push(...days);
  reading.exclusive ||=
    NO_OTHERS.test(`${before} ${after}`) || /\ball i/.test(after) || THATS_ALL.test(`${after} , ${next}`);
  reading.each ||= !/weekday| or /.test(text) || /\b(?:every|each)$/.test(before);
  reading.spellsOut ||=
    !/week| to | or /.test(text) &&
    /(?:sessions|days|times|runs|workouts|x)(?: a week)?(?: ,)?(?: 1 each| 1)?(?: on)? $/.test(
      message.slice(0, index),
    ) &&
    after === '';
  const areFor = (kind: string): boolean =>
    kindsFollow
      ? startsWith(`(?:for |is |are |i )?(?:${kind})`).test(after)
      : endsWith(`(?:${kind})(?: on| days| are)*`).test(message.slice(0, index).trimEnd());
  if (areFor('lift|lifts|lifting|gym|weights|strength')) reading.liftDays.push(...days);
  if (areFor('run|runs|running')) reading.runDays.push(...days);
}

interface Setting {
  /** How many a week the message asks for. */
  sessions?: number;
  /** The athlete's last message, as typed. */
  previous?: string;
  longRunDay?: Weekday;
}

export function readWeekdays(
  wording: Wording,
  { sessions = 2, previous, longRunDay }: Setting = {},
): WeekdayReading {
  const { whole } = wording;
  const reading = {
    ...noWeekdays(),
    longRunDay: readLongRunDay(wording, longRunDay),
    move: readMove(wording),
  };
  wording.take(NOT_A_PLAN_DAY);
  wording.take(anyOf('this weekend'), ({ before, after }) => isScenery(`${before} ${after}`));

  const listings = readDayLists(wording);
  const areAllOff = continuesExclusion(whole, previous);
  // In "Monday gym, Tuesday run" the kind comes after its days, as the first of them shows.
  const kindsFollow = listings.length > 1 && /(?:^|[,.] )$/.test(whole.slice(0, listings[0]?.index));
  const guessedOff: Weekday[] = [];
  for (const listing of listings) {
    const { text, before, after, led, followed } = listing;
    const days = daysIn(text);
    const stance = areAllOff ? 'off' : stanceAmong(listing, sessions, reading, whole);
    // Days that have been ruled out are not asked for by merely being named again.
    const isEcho =
      !led &&
      !followed &&
      !TRAINS.test(`${before} ${after}`) &&
      days.every((day) => reading.off.includes(day));
    if (stance === 'on' && !isEcho) addTrainingDays(listing, kindsFollow, whole, reading);
    else if (stance === 'off' || stance === 'freed') reading[stance].push(...days);
    if (
      stance === 'off' &&
      text.startsWith('week') &&
      !text.includes(' ') &&
      !led &&
      !followed &&
      !/\bfree\b/.test(after)
    )
      guessedOff.push(...days);
  }
  // Days asked for outright outweigh a guess that they are taken.
  reading.off = reading.off.filter(
    (day) => !(guessedOff.includes(day) && (reading.on.includes(day) || day === reading.longRunDay)),
  );
  if (reading.longRunDay && reading.on.length > 0) reading.on.push(reading.longRunDay);
  return { ...reading, on: WEEKDAYS.filter((day) => reading.on.includes(day)) };
}
