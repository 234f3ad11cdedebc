import { exerciseKey, findExercise, spellingsOf } from './names';
import { plainText, wordsOf } from './words';

/** Each word is searchable as written and in its one spelling, so that "pull u" and "pullup" both find Pull-Up. */
function searchableWords(texts: string[]): string[] {
  return texts.flatMap((text) => [...plainText(text).split(' '), ...wordsOf(text)]);
}

/**
 * The names that match every word of `query` by its beginning: the exercise that it names, then matches in
 * the name, then matches by alias, muscle or equipment. Equal matches keep the order given.
 */
export function searchExercises(query: string, names: readonly string[]): string[] {
  const wanted = wordsOf(query).filter(Boolean);
  if (wanted.length === 0) return [...names];
  const matches = (texts: string[]): boolean => {
    const words = searchableWords(texts);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  };

  const exact: string[] = [];
  const byName: string[] = [];
  const byTraits: string[] = [];
  for (const name of names) {
    const known = findExercise(name);
    if (exerciseKey(name) === exerciseKey(query)) exact.push(name);
    else if (matches([name])) byName.push(name);
    else if (known && matches([...spellingsOf(known), ...known.muscles, known.pattern])) byTraits.push(name);
  }
  return [...exact, ...byName, ...byTraits];
}
