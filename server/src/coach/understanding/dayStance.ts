import { DAY } from './normalise';
import { anyOf, endsWith, lastWords, listReader, NEGATION, startsWith, type Listing } from './wording';

// Whether the days that a message names are for training, are taken, or are given back.

type Stance = 'on' | 'off' | 'freed';

const TRAINING =
  anyOf(`train|training|run|runs|running|lift|lifts|lifting|gym|workouts?|workout|sessions?|exercise|
  available|free|plan|days?|x|times|week|min|only|just|prefer|strength|weights|cardio|schedule|program|do|make it|
  use|go|can|works?|best|good|time|stick|switch|change|instead|ideally|please|mornings?|evenings?|nights?|lunch`);
const COMMITMENT =
  anyOf(`rest|resting|busy|away|unavailable|off on|off(?= ?$)|(?<!before |after |off )work(?! for)|working|
  shifts?|class|classes|church|family|kids|football|soccer|tennis|basketball|netball|hockey|bjj|judo|karate|boxing|dance|pilates|padel|squash|golf|volleyball|cricket|childcare|band practice|oncall|on call|rugby|climbing|yoga|choir|
  practice|play|coach|teach|school|uni|lectures|travel|date night|commute|closed|meetings?|(?:at|of) work|sleep|office|overtime|appointments?|lessons?|volunteer|block|blocked`);
const LINKING =
  '(?:(?:is|are|i|im|its|now|also|both|all|always|really|just|actually|usually|kind of|a|my|as|be|will|must|should|has to|have to|needs? to|stays?|completely|totally|mornings?|evenings?|nights?) )*';
const FOLLOWED_OFF =
  startsWith(`${LINKING}(?:off|out|rest|busy|bad|no go|no good|no possible|no can|no(?=$)|not|never|cant|dont|doesnt|wont|arent|
  isnt|impossible|unavailable|taken|booked|blocked|full|hard|tough|tricky|difficult|sacred|gone|no longer|reserved|for (?:rest|resting|family|recovery|the kids|the family)|
  no (?:training|running|workouts?|gym|time)|(?<=\\b(?:is|are) )for (?!(?:the |my )?(?:run|lift|gym|train|\\d|an? |strength|weights|legs|cardio))\\w+)`);
const FOLLOWED_FREED =
  startsWith(`${LINKING}(?:(?:fine|ok|okay|good|possible|available|open|free|works?|doable)\\b.*\\b(?:now|again|too|after all|as well)|
  (?<=now )(?:fine|ok|okay|good|free|open|available|works?)|back|fine|ok|okay|too|as well|again|now|opened up|freed up)`);

const OTHER_PURSUIT = endsWith(
  '(?:i|ive|we) (?:already |also |usually )?(?:do|have|got|have got|go|go to|take|attend) (?!(?:every|time|it|them|only|just|on|the gym|gym|free|access|my|an?|to|more|about)\\b)[a-z]+(?: [a-z]+)??(?: on| every)?',
);
const ONLY = endsWith('(?:only|just)(?: \\w+){0,3}');
const NEGATED = endsWith(`${NEGATION.source}(?: on)?`);
const GIVES_BACK = endsWith(
  'can (?:also|now) \\w+(?: on)?|add|also do|bring back|include|including|(?:dont|no longer) (?:need|mind|work)(?: on)?',
);
const ALL_BUT = endsWith('(?:days?|all|week|anything|everything) (?:but|bar)(?: the| on)?');
const TRAINS_ON = endsWith('(?:train|run|lift|gym|workout|free|available)(?: on)?');

function stanceBefore(words: string): Stance | undefined {
  if (ONLY.test(words) && !NEGATED.test(words)) return 'on';
  if (endsWith('(?:free up|clear)(?: my| the)?').test(words) && !/\b(?:can|could) free up/.test(words))
    return 'off';
  if (GIVES_BACK.test(words)) return 'freed';
  const near = words.split(/\b(?:and|with) (?=\w+ )/).at(-1) ?? '';
  const negatesOthers = /\bno (?:equipment|gym|weights|race)\b/.test(near);
  if ((NEGATION.test(near) && !negatesOthers) || ALL_BUT.test(words)) return 'off';
  if (COMMITMENT.test(near) && !TRAINS_ON.test(near)) return 'off';
  return anyOf('can|available|free|train|run|lift').test(near) ? 'on' : undefined;
}

const FOLLOWED_ON = startsWith(`${LINKING}only|(?:are|is) the only|work(?:s| best| for me)?$`);
const CLASHES = startsWith(`${LINKING}(?:clash|conflict|overlap|collide)\\w*`);
const TELLS_OF_THE_DAY = startsWith('i|im|is|are|ive|we');
const TELLS_OF_THEMSELVES = startsWith(
  '(?:i|im|ive|we)(?! (?:think|guess|suppose|reckon|want|need|like|would|hope))',
);

function stanceAfter(words: string): Stance | undefined {
  if (FOLLOWED_OFF.test(words) && !startsWith('off work|(?:are|is) my (?:days?|only)').test(words))
    return 'off';
  if (FOLLOWED_FREED.test(words)) return 'freed';
  if (FOLLOWED_ON.test(words) && !/\bi work/.test(words)) return 'on';
  const opening = words.split(' ').slice(0, 7).join(' ');
  return CLASHES.test(words) || (TELLS_OF_THE_DAY.test(words) && COMMITMENT.test(opening))
    ? 'off'
    : undefined;
}

export const readDayLists = listReader<Stance>(
  `${DAY}(?: (?:to|through|thru|till|until) ${DAY})?|weekend|weekday|during the week`,
  { before: stanceBefore, after: stanceAfter },
);

export function stanceOf({ led, followed, before, after }: Listing<Stance>): Stance {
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
  const tellsOfMore = /\b(?:have|got|is|are)\b/.test(others) || TELLS_OF_THEMSELVES.test(after);
  return tellsOfMore && !TRAINING.test(others) ? 'off' : 'on';
}
