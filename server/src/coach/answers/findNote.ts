import { wordsOf } from '@athlete/core/exercises/words';
import MiniSearch from 'minisearch';
import { normalise } from '../understanding/normalise';
import { GENERAL_NOTES } from './generalNotes';
import { RUNNING_NOTES } from './runningNotes';
import { STRENGTH_NOTES } from './strengthNotes';

/** `topics` are phrases of which a question must hold every word of one. */
export type Note = [topics: string, answer: string];

export const NOTES = [...RUNNING_NOTES, ...STRENGTH_NOTES, ...GENERAL_NOTES];

/** Crude, but the same for a question and a topic: "stretching", "stretches" and "stretched" all meet. */
const stems = (text: string): string[] =>
  wordsOf(text).map((word) =>
    word.length > 4 ? word.replace(/(?:ing|ed|e)$/, '').replace(/(.)\1$/, '$1') : word,
  );

const topics = NOTES.flatMap(([phrases, answer]) =>
  phrases.split(', ').map((phrase) => ({ words: [...new Set(stems(normalise(phrase)))], answer })),
);
const index = new MiniSearch<{ id: number; words: string }>({ fields: ['words'] });
index.addAll(topics.map(({ words }, id) => ({ id, words: words.join(' ') })));

/** The note whose topic a normalised question covers, preferring the topic with the most and the rarest words. */
export function findNote(question: string): string | undefined {
  const hits = index.search([...new Set(stems(question))].slice(0, 80).join(' '), {
    fuzzy: (word) => (word.length >= 7 ? 1 : false),
  });
  const covered = hits.find(({ id, terms }) =>
    topics[id as number]?.words.every((word) => terms.includes(word)),
  );
  return covered && topics[covered.id as number]?.answer;
}
