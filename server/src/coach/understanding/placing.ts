import type { Weekday } from '@athlete/core/api/coachPlan';
import { isAside } from './asides';
import { DAY } from './calendarWords';
import { weekdayNamed } from './dates';
import { isTurnedDown, NOT } from './stance';
import { anyOf, endsWith, startsWith, type Mention, type Wording } from './wording';

// Where one session is to go: the day of the long run, or a move from one day to another.

export interface Move {
  /** "today", "tomorrow", a weekday, or words from the session's title. */
  from: string;
  to: string;
  everyWeek: boolean;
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
  anyOf(`do (?:my |the )*(${NEAR})(?: (?!${DAY})\\w+){1,2}? (${NEAR}) instead`),
];
const MOVABLE = anyOf(`${NEAR}|legs?|upper|lower|push|pull|tempo|intervals?|hills?|it|that`);
/** What a move speaks of. An earlier reader may have taken the word, as in "move leg day". */
function movedIn({ text, original, groups: [from = ''] }: Mention): string {
  const start = text.indexOf(from, text.indexOf(' '));
  return original.slice(start, start + from.length);
}

export function readMove(wording: Wording): Move | undefined {
  // "Do Monday to Friday" names days rather than a move.
  const isMove = (mention: Mention): boolean =>
    MOVABLE.test(movedIn(mention)) &&
    !startsWith(`(?:(?:and|/) )?${DAY}`).test(mention.after || mention.next) &&
    !startsWith(`do ${DAY} (?:to|until)`).test(mention.text);
  const [move] = MOVES.flatMap((pattern) => wording.take(pattern, isMove));
  if (!move) return undefined;
  const everyWeek = !anyOf('this|today|tomorrow|it|that').test(`${move.text} ${move.after}`);
  return { from: movedIn(move), to: move.groups[1] ?? '', everyWeek };
}

const LONG = 'long (?:runs?|day(?! at| in| of))';
const BETWEEN = `(?: (?!(?:${DAY}|${NOT}|but|and|or|as i|as im|because|rest|off|out|except|after|before|with|\\d+)\\b)[\\w#]+)`;
/** The closest pairing of a day with the long run comes first. */
const LONG_RUN = [
  anyOf(`${LONG}(?: on| is| to)? (${DAY})(?! to)(?: (?:instead of|not|rather than) ${DAY})?`),
  anyOf(`(${DAY}) ${LONG}(?! (?:to|moves?|should|needs?|has))`),
  anyOf(
    `${LONG}(?: (?:from|on) ${DAY}(?= to))?${BETWEEN}{0,7}(?: ,${BETWEEN}{0,2})? (${DAY})(?: (?:instead of|not|rather than) ${DAY})?`,
  ),
  anyOf(`(${DAY})${BETWEEN}{0,7} (?:${LONG}|long(?= [,.]|$))`),
  anyOf(
    `(${DAY})(?: (?!${DAY})[\\w,]+){0,12} (?:long runs?|the long(?:est)?)(?: (?:can|should|goes|go|be|for))* (?:there|then|(?:on )?that day)`,
  ),
  anyOf(`(?<=\\bthe )longest(?! days?| shifts?| hours)(?: 1)?${BETWEEN}{0,4} (${DAY})`),
  anyOf(`(${DAY})(?: is| being| as)? (?:the|my) long(?:est)?(?: 1)?(?= [,.]|$)`),
  anyOf(`(?<=^|[,.] |\\b(?:the|my|go) )long(?:est)?(?: on| in)? (${DAY})`),
];
/** "Sunday is no good for the long run. Saturday?" */
const INSTEAD_OF_A_DAY = anyOf(
  `${DAY}((?: \\w+){1,4}) for (?:the |my |a )?${LONG}(?: (?!${DAY}|${NOT})[\\w,.]+){1,6} (${DAY})`,
);
const AT_THE_WEEKEND = anyOf(`other weekend day(?=.*${LONG})|(?<=${LONG} (?:to|on) the )other weekend day`);
const NOT_FOR_THE_LONG_RUN = anyOf(`(?:than|instead of|from) ${DAY}|(?<=long runs? )not on ${DAY}`);
const NOT_TO_BE_PLACED = endsWith('no|missed(?: \\w+)?|skipped(?: \\w+)?|after|from');

function placesLongRun({ before, after, next, text }: Mention): boolean {
  const isTheirs =
    isAside(before) && !/\b(?:mine|join|same|too|with (?:her|him|them))\b/.test(`${after} ${next}`);
  const asksForOneRun = /\b(?:want|need|me) (?:a|1)$/.test(before) && text.startsWith('long run for');
  // Past a comma, the day may begin a thought of its own: "one long run, Monday is out".
  const isNewThought =
    text.includes(',') && (text.includes('#') || isTurnedDown(after) || /^(?:is )?rest\b/.test(after));
  return !isTheirs && !NOT_TO_BE_PLACED.test(before) && !asksForOneRun && !isNewThought;
}

export function readLongRunDay(wording: Wording, known?: Weekday): Weekday | undefined {
  if (wording.has(/\blong runs?\b/)) wording.take(NOT_FOR_THE_LONG_RUN);
  const [better] = wording.take(
    INSTEAD_OF_A_DAY,
    ({ groups: [verdict = ''] }) => isTurnedDown(verdict.trim()) || /\bbad\b/.test(verdict),
  );
  if (better) return weekdayNamed(better.groups[1] ?? '');
  const [longRun] = LONG_RUN.flatMap((pattern) => wording.take(pattern, placesLongRun));
  if (longRun) return weekdayNamed(longRun.groups[0] ?? '');
  if (wording.take(AT_THE_WEEKEND).length === 0) return undefined;
  return /\bother\b/.test(wording.whole) && known === 'sun' ? 'sat' : 'sun';
}
