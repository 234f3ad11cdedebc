import { WEEKDAYS, type Weekday } from '@athlete/core/api/coachPlan';
import { weekdayNamed } from './dates';
import { DAY, normalise } from './normalise';
import {
  anyOf,
  endsWith,
  lastWords,
  listReader,
  NEGATION,
  startsWith,
  Wording,
  type Listing,
} from './wording';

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

const RANGE = `(${DAY}) (?:to|through|thru|till|until) (${DAY})`;

function daysIn(text: string): Weekday[] {
  const days = [...text.matchAll(new RegExp(DAY, 'g'))].map(([name]) => weekdayNamed(name));
  for (const [, first = '', last = ''] of text.matchAll(new RegExp(RANGE, 'g'))) {
    const start = WEEKDAYS.indexOf(weekdayNamed(first));
    const twoWeeks = [...WEEKDAYS, ...WEEKDAYS];
    days.push(...twoWeeks.slice(start, twoWeeks.indexOf(weekdayNamed(last), start)));
  }
  if (/weekend/.test(text)) days.push('sat', 'sun');
  if (/weekday|during the week/.test(text)) days.push(...WEEKDAYS.slice(0, 5));
  return WEEKDAYS.filter((day) => days.includes(day));
}

type Stance = 'on' | 'off' | 'freed';

const TRAINING =
  anyOf(`train|training|run|runs|running|lift|lifts|lifting|gym|workouts?|workout|sessions?|exercise|
  available|free|plan|days?|x|times|week|min|only|just|prefer|strength|weights|cardio|schedule|program|do|make it|
  use|go|can|works?|best|good|time|stick|switch|change|instead|ideally|please|mornings?|evenings?|nights?|lunch`);
const COMMITMENT =
  anyOf(`rest|resting|busy|away|unavailable|off on|off(?= ?$)|(?<!before |after |off )work(?! for)|working|
  shifts?|class|classes|church|family|kids|football|soccer|tennis|basketball|netball|hockey|bjj|judo|karate|boxing|dance|pilates|padel|squash|golf|volleyball|cricket|childcare|band practice|oncall|on call|rugby|climbing|yoga|choir|
  practice|play|coach|teach|school|uni|lectures|travel|date night|commute|closed|meetings?|volunteer|block|blocked`);
const LINKING =
  '(?:(?:is|are|i|im|its|now|also|both|all|always|really|just|actually|usually|kind of|a|my|as|be|will|must|should|has to|have to|needs? to|stays?|completely|totally|mornings?|evenings?|nights?) )*';
const FOLLOWED_OFF =
  startsWith(`${LINKING}(?:off|out|rest|busy|bad|no go|no good|not|never|cant|dont|doesnt|wont|arent|
  isnt|impossible|unavailable|taken|booked|blocked|full|hard|tough|tricky|difficult|sacred|gone|no longer|reserved|for (?:rest|resting|family|recovery|the kids|the family)|
  no (?:training|running|workouts?|gym|time)|(?<=\\b(?:is|are) )for (?!(?:the |my )?(?:run|lift|gym|train|\\d|an? |strength|weights|legs|cardio))\\w+)`);
const FOLLOWED_FREED =
  startsWith(`${LINKING}(?:(?:fine|ok|okay|good|possible|available|open|free|works?|doable)\\b.*\\b(?:now|again|too|after all|as well)|
  (?<=now )(?:fine|ok|okay|good|free|open|available|works?)|back|fine|ok|okay|too|as well|again|now|opened up|freed up)`);

const readLists = listReader<Stance>(
  `${DAY}(?: (?:to|through|thru|till|until) ${DAY})?|weekend|weekday|during the week`,
  {
    before: (words) => {
      if (
        endsWith('(?:only|just)(?: \\w+){0,3}').test(words) &&
        !endsWith(`${NEGATION.source}(?: on)?`).test(words)
      )
        return 'on';
      if (
        endsWith(
          'can (?:also|now) \\w+(?: on)?|add|also do|bring back|include|including|(?:dont|no longer) (?:need|mind|work)(?: on)?',
        ).test(words)
      )
        return 'freed';
      const near = words.split(/\b(?:and|with) (?=\w+ )/).at(-1) ?? '';
      const isAboutOthers = /\bno (?:equipment|gym|weights|race)\b/.test(near);
      if ((NEGATION.test(near) && !isAboutOthers) || endsWith('(?:day|all|week) (?:but|bar)').test(words))
        return 'off';
      if (
        COMMITMENT.test(near) &&
        !endsWith('(?:train|run|lift|gym|workout|free|available)(?: on)?').test(near)
      )
        return 'off';
      return anyOf('can|available|free|train|run|lift').test(near) ? 'on' : undefined;
    },
    after: (words) => {
      if (FOLLOWED_OFF.test(words) && !startsWith('off work|(?:are|is) my (?:days?|only)').test(words))
        return 'off';
      if (FOLLOWED_FREED.test(words)) return 'freed';
      if (
        startsWith(`${LINKING}only|(?:are|is) the only|work(?:s| best| for me)?$`).test(words) &&
        !/\bi work/.test(words)
      )
        return 'on';
      const opening = words.split(' ').slice(0, 5).join(' ');
      return startsWith('i|im|is|are|ive|we').test(words) && COMMITMENT.test(opening) ? 'off' : undefined;
    },
  },
);

function stanceOf({ led, followed, before, after }: Listing<Stance>): Stance {
  // "can't train except on Mondays"
  if (/\b(?:cant|no time|never|not)\b.*\b(?:except|other than|apart from)\b/.test(before)) return 'on';
  if (OTHER_PURSUIT.test(before) && !TRAINING.test(lastWords(before.replace(/\b(?:do|go)\b/g, ''), 3)))
    return 'off';
  if (led === 'off' || (followed === 'off' && led !== 'freed')) return 'off';
  if (
    /\b(?:keep|leave|keeping|need|want|like)\b/.test(before) &&
    /^(?:\w+ )?(?:free|clear|open|empty)\b/.test(after)
  )
    return 'off';
  const stance = /\b(?:only|just)\b/.test(before) && led === 'on' ? led : (followed ?? led);
  if (stance) return stance;
  // A day that comes with talk of something else is taken: "Sunday is for my grandmother".
  const others = `${before} ${after}`.replace(/\b(?:on|and|every|the|i|a|oh|also|then|of|for)\b/g, '').trim();
  return /\b(?:have|got|is|are)\b/.test(others) && !TRAINING.test(others) ? 'off' : 'on';
}

const NEAR = `${DAY}|today|tomorrow`;
const MOVES = [
  anyOf(
    `(?:move|shift|push|reschedule|bump|put|postpone|do|switch|change) (?:my |the |this )*(${NEAR}|\\w+)(?: \\w+){0,3}? (?:to|until|on|onto) (?:this |next )?(${NEAR})`,
  ),
  anyOf(
    `(?:swap|switch|flip|exchange|trade) (?:my |the |this )*(${NEAR})(?: \\w+){0,2}? (?:and|with|for) (?:the )?(${NEAR})`,
  ),
  anyOf(`do (?:my |the )*(${NEAR})(?: \\w+){0,2}? (${NEAR}) instead`),
];
const MOVABLE = anyOf(`${NEAR}|legs?|upper|lower|push|pull|tempo|intervals?|hills?|it|that`);
const LONG_RUN = [
  anyOf(
    `long (?:runs?|1|ones?|day)(?: (?:from|on) ${DAY}(?= to))?(?: (?:is|are|on|to|for|day|should|be|must|always|go|goes|needs?|has|stays?|the|a|,|#+|moved?|preferably|ideally|over|happen))* (${DAY})(?: (?:instead of|not|rather than) ${DAY})?`,
  ),
  anyOf(
    `(${DAY})(?: (?:is|are|for|my|the|as|morning|works?|would|be|suits?|me|better|best|#+))* long (?:runs?|1|day)`,
  ),
];
const NOT_A_PLAN_DAY = anyOf(
  `(?:last|since|from|after|starting|start|starts|beginning|by|race(?: is)?|did \\w+(?: on)?|missed(?: \\w+){0,3}|skipped(?: \\w+){0,3})(?: on| next| this)? (?:${DAY}|weekend)(?! (?:to|through|thru|till|until) ${DAY})`,
);

const ADDS_A_DAY = new RegExp(
  `^(?:(?:oh|and|or|nor|also|same|for|with|goes|plus|on|,) )*(?:${DAY}|weekend)(?: (?:too|either|as well|also|neither|\\.))*$`,
);
const OTHER_DAYS = anyOf(
  '(?:on|the|\\d) (?:other|remaining) days(?! (?:are )?(?:off|rest))|around (?:that|those|them|it)|not (?:those|these|then)',
);
const LIFTS_OR_RUNS = anyOf('run|runs|lift|gym|train|only|workout');
const OTHER_PURSUIT = endsWith(
  '(?:i|ive|we) (?:already |also |usually )?(?:do|have|got|have got|go|go to|take|attend) (?!(?:time|it|them|only|just|on|the gym|gym|free|access|my|an?|to|more|about)\\b)[a-z]+(?: [a-z]+)??(?: on| every)?',
);
const THOSE_ARE_FOR_TRAINING = anyOf(
  '(?:are|is) (?:my |the )?(?:only )?(?:training|gym|workout|running|run|lifting) days?|(?:thats|those are) when i (?:can|train)',
);
const RECALLS = anyOf('did|ran|was|were|had|went|trained|raced|lifted|played');

/** "Or Thursdays" carries on from "no Mondays". */
function continuesExclusion(text: string, previous?: string): boolean {
  if (previous === undefined || !ADDS_A_DAY.test(text)) return false;
  return /^n?or\b|either/.test(text) || readWeekdays(new Wording(normalise(previous))).off.length > 0;
}

/** `previous` is the athlete's last message, as typed. */
export function readWeekdays(wording: Wording, previous?: string): WeekdayReading {
  const reading: WeekdayReading = {
    on: [],
    exclusive: false,
    each: false,
    off: [],
    freed: [],
    runDays: [],
    liftDays: [],
  };

  if (/\blong (?:runs?|1|ones?)\b/.test(wording.unread))
    wording.take(anyOf(`(?:than|instead of|not on|from) ${DAY}`));
  const [longRun] = LONG_RUN.flatMap((pattern) =>
    wording.take(
      pattern,
      ({ before }) => !endsWith('no|missed(?: \\w+)?|skipped(?: \\w+)?|after|from').test(before),
    ),
  );
  if (longRun) reading.longRunDay = weekdayNamed(longRun.groups[0] ?? '');

  const [move] = MOVES.flatMap((pattern) =>
    wording.take(
      pattern,
      ({ groups: [from = ''], text }) =>
        MOVABLE.test(from) && !new RegExp(`^do ${DAY} (?:to|until) `).test(text),
    ),
  );
  if (move) {
    const [from = '', to = ''] = move.groups;
    reading.move = {
      from,
      to,
      everyWeek: !anyOf('this|today|tomorrow|it|that').test(`${move.text} ${move.after}`),
    };
  }

  wording.take(NOT_A_PLAN_DAY);
  for (const listing of readLists(wording)) {
    const days = daysIn(listing.text);
    const isTaken =
      continuesExclusion(wording.whole, previous) ||
      (reading.off.length === 0 &&
        OTHER_DAYS.test(wording.whole) &&
        !LIFTS_OR_RUNS.test(listing.before) &&
        !listing.followed);
    const stance = THOSE_ARE_FOR_TRAINING.test(listing.after) ? 'on' : isTaken ? 'off' : stanceOf(listing);
    if (
      stance === 'on' &&
      RECALLS.test(listing.before) &&
      !/\b(?:only|thinking|hoping|can)\b/.test(listing.before)
    )
      continue;
    reading[stance].push(...days);
    if (stance !== 'on') continue;
    const clause = `${listing.before} ${listing.after}`;
    reading.exclusive ||= anyOf('only|just|except').test(clause);
    reading.each ||= !/weekday|during| or /.test(listing.text) || /\b(?:every|each)$/.test(listing.before);
    if (endsWith('(?:lift|lifting|gym|weights)(?: on| days| are)*').test(listing.before))
      reading.liftDays.push(...days);
    if (endsWith('(?:run|runs|running)(?: on| days| are)*').test(listing.before))
      reading.runDays.push(...days);
  }
  if (reading.longRunDay && reading.on.length > 0) reading.on.push(reading.longRunDay);
  reading.on = WEEKDAYS.filter((day) => reading.on.includes(day));
  return reading;
}
