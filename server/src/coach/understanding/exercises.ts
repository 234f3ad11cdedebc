import type { BrainRequest } from '../request';
import { IMPLEMENTS, termsFor, termsIn } from './exerciseTerms';
import { readLifts, type StatedLifts } from './lifts';
import { isTakenBack, isTurnedDown, LINKING, NEGATION, turnsDown, welcomes } from './stance';
import { otherWords } from './vocabulary';
import {
  anyOf,
  endsWith,
  lastWords,
  listReader,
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
const RECALLS = endsWith('(?:from|after|did|doing|missed|during|yesterdays)(?: \\w+){0,2}');
const BRINGS_BACK = anyOf('bring back|put back|(?<!(?:dont|doesnt|not) (?:really )?)love');
const TURNS_TO_ANOTHER =
  /\b(?:and (?=\w+ )|(?<!(?:nt|not|never) )include|(?<=(?:equipment|weights|gym|plan|workout|session|them|it) )with(?= |$)|just|only|add|more(?<!no more))/;
const SWAPS = anyOf(
  `swap|swapping|replace|replacing|substitute|sub|switch|change|alternatives?|away from|cut|fewer|less|in place of|something else`,
);
const SWAPS_IN = /^(?:out |over )?(?:for|with|to)(?: an?| some| the)?$/;
const ASKS =
  anyOf(`with|include|including|add|want|more|like|for|do|need|keep|must|(?:built|based|cent\\w+) (?:about|on)|focus|improve|get|first|practi[cs]e|work on|learn|build|
  wheres?|make sure|feature|contain|involve|gotta|have to|should|better|enjoy|obsessed|fan|lots|some|plenty|heavy|give|throw|put|increase|stronger|bigger|mainly|mostly|prefer|can|into|start|use|just|only`);

// Words after it.
const REJECTED = startsWith(
  `${LINKING}(?:not|arent|isnt|dont|doesnt|too hard|hard|boring|bother|bothers|hurt|hurts|aggravate|kill|alternatives?|substitutes?|replacements?|free|either|and (?:me|i) are (?:over|done|through|finished)|ma[kd]es? me|feels? (?:\\w+ )?(?:weird|awkward|wrong|bad|off|uncomfortable))`,
);
const ACCEPTED = startsWith(
  `${LINKING}(?:fine|ok|okay|good|great|instead|again|back|yes|in|please|only|included|workout|session|day|plan|program|progression|focus|focused|practice|challenge|based)`,
);
const PRAISE =
  anyOf(`love|favou?rites?|best|fun|must|priority|focus|goal|essential|welcome|allowed|weak|stuck|stalled|
  easy|strong|better|jam|thing|awesome|amazing|cool|nice|what|all i|negotiable|\\d+`);

const CUES: Cues<Stance> = {
  before: (words) => {
    if (/^(?:who (?:put|added|asked for|invited)|why (?:so many|all the))/.test(words)) return 'avoid';
    if (RECALLS.test(words) && !NEGATION.test(words) && !/\baway from/.test(words)) return 'aside';
    if (welcomes(words) || BRINGS_BACK.test(words) || SWAPS_IN.test(words)) return 'include';
    // "Or lunges" carries on from "no squats".
    if (/^(?:oh )?(?:n?or|same (?:for|with|goes for))(?: the)?$/.test(words)) return 'avoid';
    const near = words.split(TURNS_TO_ANOTHER).at(-1) ?? '';
    if (
      turnsDown(near) ||
      SWAPS.test(near) ||
      /\b(?:if i (?:see|have to do)|(?:see|do) (?:1 more|another)$)/.test(words) ||
      /(?:thing|\ball) but$/.test(words)
    )
      return 'avoid';
    return ASKS.test(words) ? 'include' : undefined;
  },
  after: (words) => {
    if (welcomes(words) || /\bnot? negotiable/.test(words)) return 'include';
    if (REJECTED.test(words) || isTurnedDown(words)) return 'avoid';
    return ACCEPTED.test(words) ? 'include' : undefined;
  },
};

const IS_A_SENTENCE = anyOf('i|im|ive|ill|me|is|are|r|was|can|will|makes?|gives?|leaves?|feels?');
const ASKS_FOR_ANOTHER = anyOf(
  '(?:anything|something) (?:else|different)|(?:any|an) (?:alternatives?|substitutes?|swaps?)|i (?:just |really )?dont want to$',
);
const PURSUITS = /cycl|bik|swim|walk|rowing/;

function stanceOf({ text, led, followed, before, after, next }: Listing<Stance>, isPlanned: boolean): Stance {
  if (led === 'avoid' || followed === 'avoid' || isTakenBack(next) || ASKS_FOR_ANOTHER.test(next))
    return 'avoid';
  // "I walk all week" tells of a habit.
  if (
    PURSUITS.test(text) &&
    (/\b(?:i(?: already| also)?|at|to and from)$/.test(before) ||
      /^(?:lessons?|class|practice|club)/.test(after))
  )
    return 'aside';
  const stance = led ?? followed;
  if (stance) return stance;
  // A remark on an exercise that is neither a wish nor praise is a complaint: "burpees are the devil".
  const clause = `${lastWords(before, 5)} ${after}`;
  // Nor is there any call to ask for what the plan already holds: "yeet the squats".
  const isRemark = (isPlanned || IS_A_SENTENCE.test(clause)) && otherWords(clause).length > 0;
  if (PURSUITS.test(text))
    return otherWords(clause).length > 0 && !/\b(?:min|days?|x|times)\b/.test(clause) ? 'aside' : 'include';
  const isOwn = /\bmy(?: \w+)?$/.test(before);
  return isRemark && !isOwn && !PRAISE.test(`${before} ${after}`) ? 'avoid' : 'include';
}

/** What rules out jumping without naming it. */
const NO_IMPACT =
  anyOf(`(?:low|no|0|minimal|without) (?:impact|noise)|neighbou?rs?(?! (?:lent|gave|has|is running))|(?<!to |is |its |are |gym )quiet|quietly|silent|(?:apartment|joint) friendly|my joints|
  (?:upstairs|top floor|\\w+ floor) (?:flat|apartment)|downstairs|thin (?:floors|walls)|bouncy|bouncing|noisy|feet (?:\\w+ )?on the (?:ground|floor)|wake (?:up )?(?:the|my|anyone)|
  (?:im|i am|aged?) [6-9]\\d(?= [,.]|$| and| years| yo)|[6-9]\\d (?:yo|years? old)`);
const FIRST_PULL_UP = anyOf(
  '(?:first|learn(?: \\w+){0,3}|(?:work|build) (?:up )?to(?:wards)? an?) pull ?ups?|pull ?ups? (?:\\w+ )?from (?:0|scratch)',
);
const NO_FLOOR = anyOf(
  'standing (?:\\w+ )?only|(?:only|all|just) standing|standing (?:workout|exercises|routine)',
);

export function readExercises(wording: Wording, { weightUnit, plan }: BrainRequest): ExerciseReading {
  const planned = plan?.sessions.slice(0, 7).flatMap(({ exercises = [] }) => exercises) ?? [];
  const isPlanned = (term: string): boolean => planned.some(({ name }) => name.toLowerCase().includes(term));
  const reading: ExerciseReading = {
    avoid: [],
    include: [],
    named: [],
    lifts: readLifts(wording, weightUnit),
  };
  const avoidsImpact = wording.take(NO_IMPACT).length > 0;
  const patterns = termsFor(wording.unread).map(({ pattern }) => pattern);
  const item = `(?:(?:${IMPLEMENTS}|heavy|any) )?(?:${patterns.join('|')})`;
  const listings = patterns.length > 0 ? listReader(item, CUES)(wording) : [];
  for (const listing of listings) {
    const terms = termsIn(listing.text, listing.before, listing.after);
    // "They all have burpees. Give me one without."
    const isDropped =
      listings.length === 1 &&
      /\bwithout(?: (?:them|those|any))?(?: [,.]|$)/.test(wording.whole.slice(listing.index));
    const stance = isDropped ? 'avoid' : stanceOf(listing, terms.some(isPlanned));
    reading.named.push(...terms);
    if (stance === 'avoid') reading.avoid.push(...terms);
    else if (stance === 'include')
      reading.include.push(...terms.filter((term) => term !== 'floor' && !(avoidsImpact && term === 'jump')));
  }
  if (reading.avoid.includes('intervals') && /\bspeed|\b(?:just|only) easy\b/.test(wording.whole))
    reading.avoid.push('tempo');
  if (avoidsImpact && !reading.avoid.includes('jump')) reading.avoid.push('jump');
  if (FIRST_PULL_UP.test(wording.whole))
    reading.include = reading.include.map((term) => (term === 'pull-up' ? 'negative pull-up' : term));
  if (wording.has(NO_FLOOR)) reading.avoid.push('floor');
  return reading;
}
