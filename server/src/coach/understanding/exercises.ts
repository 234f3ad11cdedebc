import type { MassUnit } from '@athlete/core/units';
import { IMPLEMENTS, termsFor, termsIn } from './exerciseTerms';
import { readLifts, type StatedLifts } from './lifts';
import {
  anyOf,
  DISLIKED,
  endsWith,
  listReader,
  NEGATION,
  startsWith,
  type Cues,
  type Listing,
  type Wording,
} from './wording';

export interface ExerciseReading {
  avoid: string[];
  include: string[];
  /** Every exercise that was named, whatever was said about it. */
  named: string[];
  lifts: StatedLifts;
}

type Stance = 'avoid' | 'include' | 'aside';

// Words before an exercise.
const RECALLS = endsWith('(?:from|after|did|doing|missed)(?: \\w+){0,2}');
const WELCOMES = anyOf(
  'dont (?:mind|forget|skip)|bring back|put back|(?<!(?:dont|doesnt|not) (?:really )?)love',
);
const TURNS_TO_ANOTHER = /\b(?:and (?=\w+ )|with(?= |$)|just|only|add|more(?<!no more))/;
const SWAPS =
  anyOf(`swap|swapping|replace|replacing|substitute|sub|switch|change|alternatives?|other than|away from|
  cut|not a fan|fewer|less|no more|in place of|nothing`);
const RULES_OUT = /\b(?:nothing|no \w+|anything|done|up|without) with$|\bbut$/;
const ASKS = anyOf('with|include|including|add|want|more|like|for|do');

// Words after it.
const REJECTED =
  startsWith(`(?:(?:is|are|really|just|always|kind of|a|way|all|both) )*(?:out|off|banned|suck|sucks|no go|not|arent|isnt|
  dont|doesnt|too hard|boring|awful|impossible|bother|bothers|hurt|hurts|aggravate|kill|alternatives?|substitutes?|
  replacements?|free|make me|no(?=$| from| thanks| way)|nope|(?:can|must|(?:have|has|needs?) to) go|gone|the worst)`);
const ACCEPTED = startsWith('(?:is|are) (?:fine|ok|okay|good|great)|instead|again|back');
const REMARKED_ON = startsWith('(?:(?:really|just|always) )?(?:are|make|makes|give me|leave me|feel)');
const PRAISE =
  anyOf(`love|favou?rites?|best|fun|must|priority|focus|goal|essential|welcome|allowed|weak|stuck|stalled|
  easy|strong|better|jam|thing|awesome|amazing|cool|nice|what|all i|\\d+`);
const REJECTS_THEM = anyOf(
  '(?:hate|dislike|cant (?:stand|do)|dont (?:like|want)|skip|remove|drop|lose|ditch|rid of) (?:them|those|these|em)',
);

const LOW_IMPACT = anyOf(
  'low impact|no impact|neighbou?rs|quiet|apartment friendly|joint friendly|my joints',
);
const SIXTY_OR_OVER = anyOf(
  '(?:im|i am|aged?) [6-9]\\d(?= [,.]|$| and| years| yo)|[6-9]\\d (?:yo|years? old)',
);

const CUES: Cues<Stance> = {
  before: (words) => {
    if (RECALLS.test(words) && !NEGATION.test(words) && !/\baway from/.test(words)) return 'aside';
    if (WELCOMES.test(words)) return 'include';
    const near = words.split(TURNS_TO_ANOTHER).at(-1) ?? '';
    if (NEGATION.test(near) || SWAPS.test(near) || RULES_OUT.test(words)) return 'avoid';
    return ASKS.test(words) ? 'include' : undefined;
  },
  after: (words) => {
    if (REJECTED.test(words) || DISLIKED.test(words)) return 'avoid';
    return ACCEPTED.test(words) ? 'include' : undefined;
  },
};

function isUnwanted({ led, followed, before, after }: Listing<Stance>, message: string): boolean {
  if (led === 'avoid' || followed === 'avoid') return true;
  if (led !== undefined || followed !== undefined) return false;
  // A remark on an exercise that is not praise is a complaint: "burpees are the devil".
  const isComplaint = REMARKED_ON.test(after) && !PRAISE.test(after) && !/\bmy$/.test(before);
  return isComplaint || REJECTS_THEM.test(message);
}

export function readExercises(wording: Wording, weightUnit: MassUnit): ExerciseReading {
  const reading: ExerciseReading = {
    avoid: [],
    include: [],
    named: [],
    lifts: readLifts(wording, weightUnit),
  };
  const patterns = termsFor(wording.unread).map(({ pattern }) => pattern);
  const item = `(?:(?:${IMPLEMENTS}|heavy|any) )?(?:${patterns.join('|')})`;
  const listings = patterns.length > 0 ? listReader(item, CUES)(wording) : [];
  for (const listing of listings) {
    const { text, before, after, led } = listing;
    const terms = termsIn(text, before, after);
    reading.named.push(...terms);
    if (isUnwanted(listing, wording.whole)) reading.avoid.push(...terms);
    else if (led !== 'aside') reading.include.push(...terms.filter((term) => term !== 'floor'));
  }
  if (reading.avoid.includes('intervals') && /\bspeed|\b(?:just|only) easy\b/.test(wording.whole))
    reading.avoid.push('tempo');
  if (wording.has(LOW_IMPACT) || wording.has(SIXTY_OR_OVER)) reading.avoid.push('jump');
  return reading;
}
