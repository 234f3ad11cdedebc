import { ABOUT_OTHERS, isAside } from './asides';
import { DAY } from './calendarWords';
import { isTakenBack, isTurnedDown, JUST_THESE, LINKING, NEGATION, NOT, turnsDown } from './stance';
import { otherWords } from './vocabulary';
import { anyOf, endsWith, exactly, lastWords, listReader, startsWith, type Listing } from './wording';

// Whether the days that a message names are for training, are taken, or are given back.

export type DayStance = 'on' | 'off' | 'freed';
export type DayListing = Listing<DayStance>;

const TRAIN = 'train|run|jog|lift|gym|workout|exercise';
const TRAINING =
  anyOf(`(?<!(?:team|club|school|football|rugby) )(?:${TRAIN}|training|runs|running|lifts|lifting|workouts|sessions?|strength|weights|cardio|stretch|mobility|circuit)|
  available|availability|plan|x|times|min|only|prefer|schedule|program|can|could|best|ideally|stick|switch|instead`);
/** What leaves a day open. */
const FREEDOM =
  anyOf(`(?<!(?:keep|leave|keeping) (?:\\w+ )?)free|window|spare|(?:have|got|get) (?:the |more |most |some )*time|(?:finish|off|home|out) early|early finish|
  (?:im|am|i get|ive got|i have) off|off work|days? off (?:work|are|is)|(?:dont|not) work(?:ing)? on|work(?:ing)? from home|wfh|(?:have|got) (?:childcare|a sitter|a babysitter)|
  (?:can|will) (?:watch|take|have|mind|look after) the|creche|(?:at|in) (?:nursery|daycare|preschool|their (?:dads|mums|moms))|opens?|quiet`);
export const COMMITMENT =
  anyOf(`rest|resting|busy|away|unavailable|off on|off(?= ?$)|(?<!before |after |off |that |which |days )work(?! for| best| well)|working|shuts?|clos(?:ed|es|ing)|
  shifts?(?! (?:it|them|to|the|my|everything)\\b)|(?:on|do|doing) (?:nights|lates|earlies|doubles|call)|class|classes|church|mass|mosque|temple|sabbath|shabbat|family|kids|childcare|
  football|soccer|tennis|basketball|netball|hockey|bjj|jiu jitsu|muay thai|crossfit|judo|karate|boxing|dance|pilates|padel|squash|golf|volleyball|cricket|rugby|climbing|yoga|choir|
  match|games?|ref|team|practice|play|coach|teach|school|uni|lectures|travel|date night|commute|meetings?|sleep|sleeping|office|overtime|oncall|appointments?|
  lessons?|volunteer|block|blocked|late`);
const OF_THE_DAY = `${LINKING}(?:(?:mornings?|evenings?|nights?|days?|non negotiable|full) ${LINKING})?`;
const FOLLOWED_OFF =
  startsWith(`and (?:mornings|evenings|nights) (?:are|is) (?:out|gone|off)|(?:now )?i (?:must|have to|need to) work|(?!(?:are|is) back)${OF_THE_DAY}(?:off|out|rest|holiday|busy|bad|not|never|dont|doesnt|wont|arent|isnt|taken|booked|blocked|full(?! body| gym)|hard|(?:sounds? )?boring|tough|tricky|difficult|sacred|
  no longer|reserved|(?<=(?:stay|stays|kept|remain|must be|to be) )free|spoken for|back(?=$| for| to)|alone|clear|empty|untouched|blank|unscheduled|belongs?|myself|clash\\w*|conflict\\w*|for (?:rest|resting|family|recovery|the kids|the family)|
  no (?:training|running|workouts?|gym|time)|nothing$|(?<=\\b(?:is|are) )for (?!(?:the |my )?(?:run|lift|gym|train|\\d|an? |strength|weights|legs|cardio))\\w+)`);
const FOLLOWED_FREED =
  startsWith(`${OF_THE_DAY}(?:(?:fine|ok|okay|good|possible|available|open|free|works?|doable)\\b.*\\b(?:now|again|too|after all|as well)|
  (?<=now )(?:fine|ok|okay|good|free|open|available|works?)|(?<=are |is )back|fine|ok|okay|too$|as well|again|now$|opened up|freed up)`);
const FOLLOWED_ON = startsWith(
  `${OF_THE_DAY}(?:only|easiest|best|ideal|perfect|most convenient|all (?:i|ive)|when im not work\\w+|(?:work|suit)s?(?: best| well| me| for me)*$)|it is$|warrior|(?:are|is) (?:my |the )?(?:only )?(?:training|gym|workout|running|run|lifting|free) days?`,
);

const ONLY = endsWith(`(?:${JUST_THESE})(?: \\w+){0,3}`);
const NEGATED = endsWith(`${NEGATION.source}(?: on)?`);
const GIVES_BACK = endsWith(
  'can (?:also|now) \\w+(?: on)?|add|also do|bring back|include|including|(?:dont|no longer) (?:need|mind|work)(?: on)?',
);
const ALL_BUT = endsWith(
  '(?:days?|all|week|anything|everything|anywhere|any ?time|whenever) (?:but|bar|save)(?: the| on| for)?',
);
const TRAINS_ON = endsWith(`(?:${TRAIN}|free|available)(?: on)?`);
/** "The only day I can't do", whichever side of the day it stands. */
const THE_BAD_DAYS = anyOf(`(?:only|1|the) days? (?:\\w+ ){0,2}(?:${NOT}|busy|out|unavailable|away)`);
const IS_THE_REST_DAY = startsWith(`${LINKING}(?:only|1|sole) (?:rest days?|day off(?! work))`);
const THE_GOOD_DAYS = anyOf(
  '(?:only|the) (?:\\w+ )?(?:days?|evenings?|mornings?|nights?|times?|slots?) (?:that|which|i|ive|im|when)',
);

function stanceBefore(words: string): DayStance | undefined {
  if (THE_BAD_DAYS.test(words) || /\bonly rest days?\b/.test(words)) return 'off';
  if ((THE_GOOD_DAYS.test(words) && !/\bi work\b/.test(words)) || (ONLY.test(words) && !NEGATED.test(words)))
    return 'on';
  if (endsWith('(?<!can |could )(?:free up|clear)(?: my| the)?').test(words)) return 'off';
  if (GIVES_BACK.test(words)) return 'freed';
  if (/(?<!\b(?:that|which|this|it) )\b(?:leave|leaving)$/.test(words)) return 'off';
  const near = words.split(/\b(?:and|with) (?=\w+ )/).at(-1) ?? '';
  if (turnsDown(near.replace(/\bno (?:equipment|gym|weights)\b/, '')) || ALL_BUT.test(words)) return 'off';
  if (FREEDOM.test(near)) return 'on';
  if (COMMITMENT.test(near) && !TRAINS_ON.test(near)) return 'off';
  return anyOf('can|available|train|run|lift').test(near) ? 'on' : undefined;
}

function stanceAfter(words: string): DayStance | undefined {
  if (THE_BAD_DAYS.test(words) || IS_THE_REST_DAY.test(words)) return 'off';
  if (FOLLOWED_ON.test(words) && !/\bi work/.test(words)) return 'on';
  if (
    startsWith('off work|(?:are|is) my (?:days? off (?:from )?work|days off(?:$| and)|days$|only)').test(
      words,
    )
  )
    return 'on';
  if (FOLLOWED_OFF.test(words) || isTurnedDown(words)) return 'off';
  if (FOLLOWED_FREED.test(words)) return 'freed';
  const opening = words.split(' ').slice(0, 7).join(' ');
  // "My Thursday yoga".
  if (!startsWith('i|im|is|are|ive|we').test(words))
    return startsWith(COMMITMENT.source).test(words) ? 'off' : undefined;
  return FREEDOM.test(opening) ? 'on' : COMMITMENT.test(opening) ? 'off' : undefined;
}

export const readDayLists = listReader<DayStance>(
  `(?:${DAY}(?: (?:to|through|thru|till|until) ${DAY})?|weekend|weekday)(?: (?:mornings?|afternoons?|evenings?|nights?|(?:after|before) (?:work|school)|(?:at )?(?:\\d\\d? [ap]m|lunch\\w*))(?= (?:(?:and|or|plus|maybe|on|also|,) )+${DAY}))?`,
  { before: stanceBefore, after: stanceAfter },
);

/** "So those are my gym days", "that's when I can go". */
const CLAIMED_FOR_TRAINING =
  anyOf(`(?:those|thats|these|they|theyre|which)(?: days)? (?:are |is )?(?:(?:my|the) (?:only |best )?(?:training|gym|workout|run|running|lifting|window|chance|slots?|free)|when i (?:can|${TRAIN})|suit|work)|
  (?:${TRAIN}|go|use) (?:then|on (?:those|them|these|both|all)|those)`);
const OTHER_PURSUIT = endsWith(
  '(?:i|ive|we) (?:already |also |usually )?(?:do|have|got|have got|go|go to|take|attend) (?!(?:every|time|it|them|only|just|on|the gym|gym|free|access|my|an?|to|more|about)\\b)[a-z]+(?: [a-z]+)??(?: on| every)?',
);
const LEFT_EMPTY = exactly(`${LINKING}(?:empty|clear|blank|alone|untouched|off|rest days?)(?: please)?`);
const TELLS_OF_LIFE = anyOf(
  'have|got|is|are|im|ive|we|i(?! (?:think|guess|suppose|reckon|want|need|like|would|hope))',
);

/** `areTooFew` says that these days alone could not hold the sessions that are asked for. */
export function stanceOf({ led, followed, before, after, next }: DayListing, areTooFew: boolean): DayStance {
  if (isTakenBack(next) || (after === '' && LEFT_EMPTY.test(next))) return 'off';
  const afterthought = `${after} , ${next}`;
  if (CLAIMED_FOR_TRAINING.test(afterthought) && !turnsDown(afterthought)) return 'on';
  // "can't train except on Mondays"
  if (/\b(?:cant|no time|never|not)\b.*\b(?:except|other than|apart from)\b/.test(before)) return 'on';
  if (isAside(before) && ABOUT_OTHERS.test(before) && !FREEDOM.test(before)) return 'off';
  const trains = TRAINING.test(lastWords(before, 3));
  if (
    OTHER_PURSUIT.test(before) &&
    otherWords(before).length > 0 &&
    !trains &&
    led !== 'on' &&
    followed !== 'on'
  )
    return 'off';
  // What was said before the days outweighs a new thought after them.
  if (led === 'on' && /^(?:i|im|ive|we)\b/.test(after)) return 'on';
  if (led === 'off' || (followed === 'off' && led !== 'freed')) return 'off';
  if (
    /\b(?:keep|leave|keeping|need|want|like|with|and)\b/.test(before) &&
    !/\b(?:have|got|im)\b/.test(before) &&
    /^(?:\w+ )?(?:free|open|for (?:myself|me|rest|family))\b/.test(after)
  )
    return 'off';
  const stance = anyOf(JUST_THESE).test(before) && led === 'on' ? led : (followed ?? led);
  if (stance) return stance;

  // A day that comes with talk of something else is taken: "Sunday is for my grandmother".
  const clause = `${lastWords(before, 6)} ${after.split(' ').slice(0, 6).join(' ')}`;
  if (TRAINING.test(clause) || otherWords(clause).length === 0) return 'on';
  if (/^and\b/.test(after) && otherWords(before).length === 0) return 'on';
  return areTooFew || TELLS_OF_LIFE.test(clause) ? 'off' : 'on';
}
