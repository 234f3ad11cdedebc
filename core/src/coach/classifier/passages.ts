import { featuresOf, type Features } from './features';
import { logOdds, type Weights } from './weights';
import { wordsOf, type GroupOf, type Word } from './words';

/** A message, or a part of one that could be lost in the whole. */
export interface Passage {
  features: Features;
  isPart: boolean;
}

const SHORTEST_CLAUSE = 3;
const WINDOW_WORDS = 16;
/** A part lacks its context, and a long message has many, so a part must be the more certain. */
const DOUBT_OF_A_PART = 1.5;

function windowsOf(words: readonly Word[]): Word[][] {
  const stride = WINDOW_WORDS / 2;
  const count = words.length > WINDOW_WORDS ? Math.ceil(words.length / stride) - 1 : 0;
  return Array.from({ length: count }, (_, index) =>
    words.slice(index * stride, index * stride + WINDOW_WORDS),
  );
}

/** Plain wording whole, clause by clause, and in overlapping windows for those who type no punctuation. */
export function passagesOf(wording: string, groupOf?: GroupOf): Passage[] {
  const clauses = wording.split('.').map((clause) => wordsOf(clause, groupOf));
  const words = clauses.flat();
  const parts = clauses.filter(({ length }) => length >= SHORTEST_CLAUSE && length < words.length);
  return [words, ...parts, ...windowsOf(words)].map((passage) => ({
    features: featuresOf(passage),
    isPart: passage !== words,
  }));
}

/** The log odds of the passage that most deserves the label. */
export function strongestOdds(weights: Weights, passages: readonly Passage[]): number {
  return Math.max(
    ...passages.map(({ features, isPart }) => logOdds(weights, features) - (isPart ? DOUBT_OF_A_PART : 0)),
  );
}
