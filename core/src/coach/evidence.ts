import { phrases } from './wording';

/** Evidence for a reading of a message, or against it when negative. It counts when all its patterns match. */
export interface Cue {
  weight: number;
  patterns: readonly RegExp[];
}

/** Each term is a list for `phrases`, or a pattern already made from one. */
export function cue(weight: number, ...terms: (string | RegExp)[]): Cue {
  return { weight, patterns: terms.map((term) => (typeof term === 'string' ? phrases(term) : term)) };
}

export function weigh(cues: readonly Cue[], wording: string): number {
  return cues
    .filter(({ patterns }) => patterns.every((pattern) => pattern.test(wording)))
    .reduce((sum, { weight }) => sum + weight, 0);
}
