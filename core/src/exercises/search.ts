import { exerciseGroupOf, exerciseKey, findExercise, spellingsOf } from './names';
import type { CatalogueExercise } from './traits';
import { plainText, wordsOf } from './words';

/** Each word is searchable as written and in its one spelling, so that "pull u" and "pullup" both find Pull-Up. */
function searchableWords(texts: string[]): string[] {
  return texts.flatMap((text) => [...plainText(text).split(' '), ...wordsOf(text)]);
}

/** The words that find an exercise, in widening circles: its name, what it is mainly for, and all that is known of it. */
type Circles = [inName: string[], ...wider: string[][]];

function circlesOf(known: CatalogueExercise): Circles {
  const { name, aliases, muscles, pattern } = known;
  const group = exerciseGroupOf(name) ?? '';
  const mainly = [name, ...aliases, ...muscles.slice(0, 1), group, group === 'Core' ? 'abs' : ''];
  return [
    searchableWords([name]),
    searchableWords(mainly),
    searchableWords([...mainly, ...spellingsOf(known), ...muscles, pattern]),
  ];
}

// Worked out once for each entry, since a search runs at every keystroke.
const catalogueCircles = new Map<CatalogueExercise, Circles>();

function circlesFor(name: string): Circles {
  const known = findExercise(name);
  if (!known) return [searchableWords([name])];
  const circles = catalogueCircles.get(known) ?? circlesOf(known);
  catalogueCircles.set(known, circles);
  return name === known.name ? circles : [searchableWords([name]), ...circles.slice(1)];
}

/**
 * The names that match every word of `query` by its beginning: the exercise that it names, then matches in the name,
 * then by alias or main muscle, then by any muscle or equipment. Equal matches keep the order given.
 */
export function searchExercises(query: string, names: readonly string[]): string[] {
  const wanted = wordsOf(query).filter(Boolean);
  if (wanted.length === 0) return [...names];
  const matches = (words: string[]): boolean =>
    wanted.every((start) => words.some((word) => word.startsWith(start)));

  const exact: string[] = [];
  const byCircle: string[][] = [[], [], []];
  for (const name of names) {
    if (exerciseKey(name) === exerciseKey(query)) exact.push(name);
    else byCircle[circlesFor(name).findIndex(matches)]?.push(name);
  }
  return exact.concat(...byCircle);
}
