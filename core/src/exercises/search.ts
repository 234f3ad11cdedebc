import { exerciseKey, findExercise, spellingsOf } from './names';
import type { CatalogueExercise } from './traits';
import { plainText, wordsOf } from './words';

/** Each word is searchable as written and in its one spelling, so that "pull u" and "pullup" both find Pull-Up. */
function searchableWords(texts: string[]): string[] {
  return texts.flatMap((text) => [...plainText(text).split(' '), ...wordsOf(text)]);
}

// Worked out once for each entry, since a search runs at every keystroke.
const catalogueWords = new Map<CatalogueExercise, { inName: string[]; inTraits: string[] }>();

function wordsFor(name: string): { inName: string[]; inTraits: string[] } {
  const known = findExercise(name);
  if (!known) return { inName: searchableWords([name]), inTraits: [] };
  const words = catalogueWords.get(known) ?? {
    inName: searchableWords([known.name]),
    inTraits: searchableWords([...spellingsOf(known), ...known.muscles, known.pattern]),
  };
  catalogueWords.set(known, words);
  return name === known.name ? words : { ...words, inName: searchableWords([name]) };
}

/**
 * The names that match every word of `query` by its beginning: the exercise that it names, then matches in
 * the name, then matches by alias, muscle or equipment. Equal matches keep the order given.
 */
export function searchExercises(query: string, names: readonly string[]): string[] {
  const wanted = wordsOf(query).filter(Boolean);
  if (wanted.length === 0) return [...names];
  const matches = (words: string[]): boolean =>
    wanted.every((start) => words.some((word) => word.startsWith(start)));

  const exact: string[] = [];
  const byName: string[] = [];
  const byTraits: string[] = [];
  for (const name of names) {
    const { inName, inTraits } = wordsFor(name);
    if (exerciseKey(name) === exerciseKey(query)) exact.push(name);
    else if (matches(inName)) byName.push(name);
    else if (matches(inTraits)) byTraits.push(name);
  }
  return [...exact, ...byName, ...byTraits];
}
