import { WEEKDAYS, type Weekday } from '@athlete/core/api/coachPlan';
import { isAside } from './asides';
import { weekdayNamed } from './dates';
import { readDayLists, stanceOf } from './dayStance';
import { DAY, normalise } from './normalise';
import { isTurnedDown, JUST_THESE } from './stance';
import { anyOf, endsWith, startsWith, Wording, type Mention } from './wording';

export interface Move {
  /** "today", "tomorrow", a weekday, or words from the session's title. */
  from: string;
  to: string;
  everyWeek: boolean;
}

export interface WeekdayReading {
  /** Days named for training. */
  on: Weekday[];
  /** No other day will do. */
  exclusive: boolean;
  /** Each of `on` is meant to be used, rather than being available. */
  each: boolean;
  off: Weekday[];
  /** Days given back: "Mondays are fine now". */
  freed: Weekday[];
  runDays: Weekday[];
  liftDays: Weekday[];
  longRunDay?: Weekday;
  move?: Move;
}

export const noWeekdays = (): WeekdayReading => ({
  on: [],
  exclusive: false,
  each: false,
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

const NEAR = `${DAY}|today|tomorrow`;
const MOVES = [
  anyOf(
    `(?:move|shift|push|reschedule|bump|put|postpone|do|switch|change) (?:my |the |this )*(${NEAR}|[\\w#]+)(?: [\\w#]+){0,3}? (?:to|until|on|onto) (?:this |next )?(${NEAR})`,
  ),
  anyOf(
    `(?:swap|switch|flip|exchange|trade) (?:my |the |this )*(${NEAR})(?: \\w+){0,2}? (?:and|with|for) (?:the )?(${NEAR})`,
  ),
  anyOf(
    `(?:the|my) (${NEAR}) (?:session|workout|run|1) (?:go|be|move|happen|moved)(?: \\w+){0,2}? (?:on|to) (${NEAR})`,
  ),
  anyOf(`do (?:my |the )*(${NEAR})(?: \\w+){0,2}? (${NEAR}) instead`),
];
const MOVABLE = anyOf(`${NEAR}|legs?|upper|lower|push|pull|tempo|intervals?|hills?|it|that`);
/** What a move speaks of. An earlier reader may have taken the word, as in "move leg day". */
function movedIn({ text, original, groups: [from = ''] }: Mention): string {
  const start = text.indexOf(from, text.indexOf(' '));
  return original.slice(start, start + from.length);
}

const LONG_RUN = [
  anyOf(
    `long (?:runs?|day(?! at| in| of))(?: (?:from|on) ${DAY}(?= to))?(?: (?:is|are|on|to|for|day|should|be|must|always|go|goes|needs?|has|stays?|the|a|,|#+|moved?|preferably|ideally|over|happen|every|each|please|do|it|put|works?|best|falls?|lands?|weekday|weekend|at|only|can|i|will|would|like|want|prefer|usually|kept|of|week|have))* (${DAY})(?: (?:instead of|not|rather than) ${DAY})?`,
  ),
  anyOf(
    `(${DAY})(?: (?:is|are|for|my|the|as|mornings?|works?|would|be|suits?|me|better|best|#+|i|do|to|a|being|good|easiest|ideal|day|when|can|fit|in|free|only|usually|always|reserved|kept))* long(?: runs?| day(?! at| in| of)|(?= [,.]|$))`,
  ),
  anyOf(`(${DAY})(?: (?!${DAY})[\\w,]+){0,12} long runs? (?:there|then|(?:on )?that day)`),
];
const NOT_A_PLAN_DAY = anyOf(
  `(?:last|since|(?<!apart |aside |away )from|after|starting|start|starts|beginning|by|race(?: is)?|did \\w+(?: on)?|missed(?: \\w+){0,3}|skipped(?: \\w+){0,3})(?: on| next| this)? (?:${DAY}|weekend)(?! (?:to|through|thru|till|until) ${DAY})`,
);

const ADDS_A_DAY = new RegExp(
  `^(?:(?:oh|and|or|nor|also|same|for|with|goes|plus|on|,) )*(?:${DAY}|weekend)(?: (?:too|either|as well|also|neither|\\.))*$`,
);
const OTHER_DAYS = anyOf(
  '(?:on|the|\\d) (?:other|remaining) days(?! (?:are )?(?:off|rest))|around (?:that|those|them|it)|not (?:those|these|then)|(?:nothing|no \\w+|cant \\w+)(?: on)? (?:that day|those days)',
);
const LIFTS_OR_RUNS = anyOf('run|runs|lift|gym|train|only|workout');
const TRAINS = anyOf('run|runs|lift|gym|train|workout|sessions?|days?|plan|x|times');
const RECALLS = anyOf(
  'did|ran|was|were|had|went|(?<!never )trained|raced|lifted|played|used to|benched|squatted',
);

/** "Or Thursdays" carries on from "no Mondays". */
function continuesExclusion(text: string, previous?: string): boolean {
  if (previous === undefined || !ADDS_A_DAY.test(text)) return false;
  return /^n?or\b|either/.test(text) || readWeekdays(new Wording(normalise(previous))).off.length > 0;
}

/** `sessions` is how many a week the message asks for, and `previous` is the athlete's last one, as typed. */
export function readWeekdays(wording: Wording, sessions = 2, previous?: string): WeekdayReading {
  const reading = noWeekdays();
  if (/\blong runs?\b/.test(wording.unread))
    wording.take(anyOf(`(?:than|instead of|from) ${DAY}|(?<=long runs? )not on ${DAY}`));
  const [longRun] = LONG_RUN.flatMap((pattern) =>
    wording.take(
      pattern,
      ({ before, after, text }) =>
        !isAside(before) &&
        !endsWith('no|missed(?: \\w+)?|skipped(?: \\w+)?|after|from').test(before) &&
        !(
          text.includes(',') &&
          (/#|,.*,/.test(text) || isTurnedDown(after) || startsWith('(?:is )?rest').test(after))
        ),
    ),
  );
  if (longRun) reading.longRunDay = weekdayNamed(longRun.groups[0] ?? '');

  const [move] = MOVES.flatMap((pattern) =>
    wording.take(
      pattern,
      (mention) =>
        MOVABLE.test(movedIn(mention)) && !new RegExp(`^do ${DAY} (?:to|until) `).test(mention.text),
    ),
  );
  if (move) {
    reading.move = {
      from: movedIn(move),
      to: move.groups[1] ?? '',
      everyWeek: !anyOf('this|today|tomorrow|it|that').test(`${move.text} ${move.after}`),
    };
  }

  wording.take(NOT_A_PLAN_DAY);
  // "Camping this weekend" sets the scene.
  wording.take(
    anyOf('this weekend'),
    ({ before, after }) =>
      !/\b(?:cant|no|not|off|out|away|busy|only)\b/.test(`${before} ${after}`) &&
      !TRAINS.test(`${before} ${after}`),
  );
  const listings = readDayLists(wording);
  // In "Monday gym, Tuesday run" the kind comes after its days, as the first of them shows.
  const kindsFollow = listings.length > 1 && listings[0]?.before === '';
  const unmarked: Weekday[] = [];
  for (const listing of listings) {
    const days = daysIn(listing.text);
    const isTaken =
      continuesExclusion(wording.whole, previous) ||
      // "Fridays are fine, it's Mondays".
      (reading.freed.length > 0 && /^its(?: actually)?$/.test(listing.before)) ||
      (reading.off.length === 0 &&
        OTHER_DAYS.test(wording.whole) &&
        !LIFTS_OR_RUNS.test(listing.before) &&
        !listing.followed);
    const told = isTaken ? 'off' : stanceOf(listing, days.length < sessions);
    // "It's Tuesday, Thursday and Sunday now" is a whole new week, where "Sunday is fine now" adds a day.
    const stance = told === 'freed' && days.length > 2 && listing.after === 'now' ? 'on' : told;
    if (
      stance === 'on' &&
      RECALLS.test(listing.before) &&
      !/\b(?:only|thinking|hoping|can)\b/.test(listing.before)
    )
      continue;
    if (
      stance === 'on' &&
      !listing.led &&
      !listing.followed &&
      !TRAINS.test(`${listing.before} ${listing.after}`)
    )
      unmarked.push(...days);
    reading[stance].push(...days);
    if (stance !== 'on') continue;
    const clause = `${listing.before} ${listing.after}`;
    reading.exclusive ||= anyOf(`${JUST_THESE}|except|all i`).test(
      `${clause} ${/^which/.test(listing.next) ? listing.next : ''}`,
    );
    reading.each ||= !/weekday| or /.test(listing.text) || /\b(?:every|each)$/.test(listing.before);
    const isFor = (kind: string): boolean =>
      kindsFollow
        ? startsWith(`(?:for |is |are |i )?(?:${kind})`).test(listing.after)
        : endsWith(`(?:${kind})(?: on| days| are)*`).test(listing.before);
    if (isFor('lift|lifts|lifting|gym|weights|strength')) reading.liftDays.push(...days);
    if (isFor('run|runs|running')) reading.runDays.push(...days);
  }
  // A day that is ruled out is not asked for by merely being named again.
  reading.on = reading.on.filter(
    (day) =>
      !(
        unmarked.includes(day) &&
        reading.off.includes(day) &&
        listings.length > 1 &&
        unmarked.every((each) => reading.off.includes(each))
      ),
  );
  if (reading.longRunDay && reading.on.length > 0) reading.on.push(reading.longRunDay);
  reading.on = WEEKDAYS.filter((day) => reading.on.includes(day));
  return reading;
}
