import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { sentences } from '../phrases';
import type { Wishes } from '../understanding/understand';
import { clausesOf, exactly } from '../understanding/wording';
import { shapesAWeek } from './signals';

// Messages that turn down the last reply without saying what should take its place.

const LEAD_IN = `(?:(?:no|nah|nope|oops|sorry|wait|hmm|meh|ok|okay|actually|please|just|now|yet|and|so|can|could|would|you|we|i|id|lets|rather|like|want|need|prefer|fancy|to|
  give|show|make|get|got|have|do|try|pick|use|suggest|me|how about|what about|is there) )*`;
const TAIL = '(?: (?:please|instead|again|then|thanks|coach|a bit|a little|for me|this time))*[ .,]*';
const IT = '(?:it|that|this|them|those|these|things|(?:the|that|this|those|these|my|your)(?: last)? \\w+)';
const WORK = '(?:1|ones?|workout|session|routine|circuit|run|exercises|moves|stretches|options?|version)';

const ANOTHER =
  exactly(`${LEAD_IN}(?:(?:(?:an?|some|the same (?:but|with)|same (?:but|with)) )?(?:(?:totally|completely) )?(?:different|new|other|fresh|alternative) ${WORK}|another(?: ${WORK})?|different|
  (?:something|anything) (?:else|different|new)|what else(?: have you got)?|(?:mix|switch|change|shake) ${IT} up|(?:change|swap|vary|shuffle)(?: all)? the (?:exercises|moves)|
  (?:it|that) different|(?:more|some) variety|shuffle(?: it)?|re ?roll|regenerate|try again|not (?:that|this) 1|dont (?:like|want|fancy) (?:it|(?:that|this)(?: ${WORK})?|(?:those|these)(?: ${WORK})?))(?: (?:with|without|for|in|using) .*)?${TAIL}`);

/** "Give me a different one". Where an exercise is turned down, "something else" is only for its place. */
export const asksForAnother = (wishes: Wishes): boolean =>
  wishes.exercises.avoid.length === 0 &&
  !shapesAWeek(wishes) &&
  clausesOf(wishes.text).some((clause) => ANOTHER.test(clause));

const EARLIER = `(?:(?:how|what|the way) (?:it|i|we) (?:was|were|had)(?: before)?|before|(?:the|my) (?:old|previous|last|first|original|earlier) \\w+)`;
const UNDO =
  exactly(`(?:how (?:do|can) i )?${LEAD_IN}(?:(?:undo|revert|reverse|roll ?back)(?: ${IT})?(?: to ${EARLIER})?|(?:go|(?:change|put|switch|set|take|roll) ${IT}) back(?: (?:to )?${EARLIER})?|
  (?:back to|restore|bring back|preferred|liked) ${EARLIER}|${EARLIER} (?:back|was better)|(?:cancel|scrap|scratch|ignore) (?:that|(?:that|the|my)(?: last)? (?:change|message))|didnt mean (?:that|it))${TAIL}`);
const FILLER = exactly(`${LEAD_IN}(?:no|nah|oops|sorry|wait|actually|please|thanks|my (?:bad|mistake))[ .]*`);

/** What to do in place of an undo, for a message that asks for nothing else. */
export function insteadOfUndo(text: string, { temporary }: CoachMemory): string | undefined {
  const clauses = clausesOf(text).filter((clause) => !FILLER.test(clause));
  if (clauses.length === 0 || !clauses.every((clause) => UNDO.test(clause))) return undefined;
  return sentences(
    "I can't undo, so nothing has changed.",
    temporary && 'Say "back to normal" to drop what I changed for time off, tiredness, soreness or a trip.',
    'To get a setting back, tell me what it was, such as "4 days a week", "45 minutes" or "include lunges".',
  );
}
