import { otherWords } from './vocabulary';
import { anyOf, lastWords, type Mention } from './wording';

// Messages come with stories. What someone else does, or what was done once, is not being asked for.

export const ABOUT_OTHERS =
  anyOf(`he|she|everyone|(?:my|our|his|her) (?:\\w+ )?(?:wife|husband|partner|girlfriend|boyfriend|friends?|mate|buddy|brother|sister|son|daughter|kids?|
  mum|mom|dad|boss|colleague|neighbou?r|cat|dog)(?! and (?:i|me))`);
const THE_PAST = anyOf(
  `did|went|spent|(?<!ive )managed|watched|trained|tried|used to|had(?! (?:in mind|to|hoped|thought))|(?:was|were)(?! (?:thinking|hoping|wondering|planning|going to|after|looking|\\w+ed into|told|given))|last (?:year|time|night)|yesterday`,
);
const BACK_TO_THE_ASKING = anyOf(
  'want|wants|need|needs|like|love|can|could|now|give|gives|please|plan|make|lets|will|id|for me|me|us|so|entered|signed up|booked|said|says|suggested|recommended|leaves|window',
);

const since = (words: string, start: RegExp): string | undefined =>
  start.test(words) ? (words.split(start).at(-1) ?? '') : undefined;

/** Whether the words that lead to a thing make it part of a story. */
export function isAside(before: string): boolean {
  const ofOthers = since(before, ABOUT_OTHERS);
  if (ofOthers !== undefined && /^ (?:who |also |only )?(?:is|does|has|\w+s|ran|did)\b/.test(`${ofOthers} `))
    return (
      !BACK_TO_THE_ASKING.test(ofOthers) &&
      !/\b(?:i|im|ive|we|naps?|sleeps?)\b/.test(ofOthers) &&
      !/\b(?:lesson|class|training|practice|club) is\b/.test(ofOthers)
    );
  const ofThePast = since(before, THE_PAST);
  return (
    ofThePast !== undefined &&
    !/\bif\b/.test(before) &&
    !BACK_TO_THE_ASKING.test(ofThePast) &&
    !/\band\b/.test(ofThePast)
  );
}

const ASKS =
  anyOf(`want|wants|like|love|need|prefer|start|add|keep|mix|only|just|plan|program|give|make|can|could|please|lets|max|tops|spare|manage|fit|cap|limit|
  train|training|workouts?|sessions?|routine|sign\\w*|ent(?:er\\w*|ry)|switch\\w*|swap\\w*|predict|gain|build|lose|booked|race|goal|aim\\w*|ready|under|sub|than|least|(?:down|up) to|first|dared|bet|doing`);

/** Whether a thing comes amid talk of something else, with no word of wanting it: "lifting boxes in a warehouse". */
export function isInPassing({ before, after, original }: Mention): boolean {
  const near = `${lastWords(before, 6)} ${original} ${after.split(' ', 4).join(' ')}`;
  return otherWords(`${before} ${after}`).length > 2 && !ASKS.test(near);
}

/** Those that are not in passing, or all of them if that leaves none. */
export function inEarnest(mentions: Mention[]): Mention[] {
  const earnest = mentions.filter((mention) => !isInPassing(mention));
  return earnest.length > 0 ? earnest : mentions;
}
