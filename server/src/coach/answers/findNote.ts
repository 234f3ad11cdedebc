import { wordsOf } from '@athlete/core/exercises/words';
import MiniSearch from 'minisearch';
import { normalise } from '../understanding/normalise';
import { otherWords, subjectWords } from '../understanding/vocabulary';
import { anyOf } from '../understanding/wording';
import { GENERAL_NOTES } from './generalNotes';
import { RUNNING_NOTES } from './runningNotes';
import { STRENGTH_NOTES } from './strengthNotes';

/** `topics` are phrases of which a question must hold every word of one. */
export type Note = [topics: string, answer: string];

export const NOTES = [...RUNNING_NOTES, ...STRENGTH_NOTES, ...GENERAL_NOTES];

/** Crude, but the same for a question and a topic: "stretching", "stretches" and "stretched" all meet. */
const stems = (text: string): string[] =>
  wordsOf(text).map((word) =>
    word.length > 4 && !word.startsWith('fast')
      ? word.replace(/(?:ing|ed|e)$/, '').replace(/(.)\1$/, '$1')
      : word,
  );

/** Words that frame a question on any subject: "how much … eat" fits protein as well as it does calories. */
const FRAME = new Set(
  stems('how what much many long often take until time times day days week eat run train lift workout'),
);
/** Words that do not count towards the distance between those of a topic. */
const GLUE = new Set(stems('a an the i my it do does should to for of if and'));

/** Words that ask about a subject and add none: "does alcohol affect my gains?" */
const ASKING = new Set(stems('work affect gains take often replace improve avoid'));

const topics = NOTES.flatMap(([phrases, answer]) => {
  const known = new Set(stems(normalise(`${phrases} ${answer}`)));
  return phrases
    .split(', ')
    .map((phrase) => ({ words: [...new Set(stems(normalise(phrase)))], answer, known }));
});
const index = new MiniSearch<{ id: number; words: string }>({ fields: ['words'] });
index.addAll(topics.map(({ words }, id) => ({ id, words: words.join(' ') })));

const fullText = new MiniSearch<{ id: number; topics: string; answer: string }>({
  fields: ['topics', 'answer'],
  tokenize: (text) => text.split(' '),
});
const indexed = (text: string): string => stems(normalise(text)).join(' ');
fullText.addAll(
  NOTES.map(([topics, answer], id) => ({ id, topics: indexed(topics), answer: indexed(answer) })),
);

/** The words of one topic stand about this near each other. */
const WINDOW = 7;
const MOST_WORDS = 80;

const WHAT_IS_IT =
  anyOf(`what(?:s| is| are| does| do)(?: actually| exactly| even| on earth| the hell| the heck)? (?:it|that|they|those|this|he|she|1)|what (?:actually|exactly|even|on earth) (?:is|are)|
  (?:no idea|no clue|dont know|not sure) what|(?:dont|never) (?:get|got|understand|understood)|(?:is|does) (?:that|it|he|she) (?:true|right|matter|work)|explain|translate|whats the point`);

export interface Found {
  answer: string;
  /** False where much of the question is about things that the note never mentions. */
  fits: boolean;
}

/** `isNamed` says that the message asks what something in it is, so that the rest of it is beside the point. */
function searchIn(text: string, isNamed = false): Found | undefined {
  const words = stems(text).slice(-MOST_WORDS);
  // "Pull ups" is one word in a topic.
  const subject = otherWords(text.replace(/\b(pull|push|chin|sit|press) up/g, '$1up'))
    .flatMap(stems)
    .filter((word) => !ASKING.has(word));
  const hits = index.search([...new Set(words)].join(' '), {
    fuzzy: (word) => (word.length >= 8 ? 1 : false),
  });
  const [best] = hits
    .flatMap(({ id, terms, queryTerms, score }) => {
      const topic = topics[id as number];
      if (!topic?.words.every((word) => terms.includes(word))) return [];
      const spaced = words.filter((word) => !GLUE.has(word) || queryTerms.includes(word));
      const isTogether = spaced.some((_, start) => {
        const near = spaced.slice(start, start + WINDOW);
        return queryTerms.every((word) => near.includes(word));
      });
      if (!isTogether) return [];
      const met = subject.filter((word) => topic.known.has(word) || queryTerms.includes(word)).length;
      const namesSubject = topic.words.some((word) => !FRAME.has(word));
      return [{ answer: topic.answer, met, namesSubject, rank: score * (1 + met) }];
    })
    .sort((one, other) => Number(other.namesSubject) - Number(one.namesSubject) || other.rank - one.rank);
  if (!best) return undefined;
  const unmet = isNamed ? 0 : subject.length - best.met;
  // A frame alone does not make a note on a subject that it never mentions.
  if (!best.namesSubject && unmet > best.met) return undefined;
  // One word in common with a long message is chance.
  return unmet > 3 * best.met + 2 ? undefined : { answer: best.answer, fits: unmet <= Math.max(1, best.met) };
}

/** Where no topic is named, the note whose own words hold most of the question's. */
function nearestTo(question: string): Found | undefined {
  const subject = [...new Set(subjectWords(question).flatMap(stems))].slice(-MOST_WORDS);
  const [best] = fullText.search(subject.join(' '), { boost: { topics: 3 } });
  const met = best?.queryTerms.length ?? 0;
  const answer = best && NOTES[best.id as number]?.[1];
  return answer && met >= 2 && met >= subject.length * 0.6 ? { answer, fits: false } : undefined;
}

/** The note on a normalised message, going by the clauses of it that are `asked` before the rest. */
export function findNote(message: string, asked = ''): Found | undefined {
  const direct = asked ? searchIn(asked) : undefined;
  if (direct) return direct;
  if (WHAT_IS_IT.test(message)) return searchIn(message, true);
  const found = searchIn(message);
  // A question with a subject of its own is not answered by what led up to it.
  return found ? { ...found, fits: found.fits && otherWords(asked).length < 2 } : nearestTo(asked);
}
