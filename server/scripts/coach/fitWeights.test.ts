import { featuresOf } from '@athlete/core/coach/classifier/features';
import { logOdds } from '@athlete/core/coach/classifier/weights';
import { wordsOf } from '@athlete/core/coach/classifier/words';
import { expect, it } from 'vitest';
import { fitWeights } from './fitWeights';

const read = (text: string) => featuresOf(wordsOf(text));
const examples = ['knee', 'ankle', 'wrist', 'elbow'].flatMap((part) => [
  { features: read(`swollen ${part}`), isPositive: true },
  { features: read(`stronger ${part}`), isPositive: false },
]);

it('carries what it learns to new words and to typos', () => {
  const weights = fitWeights(examples, 4096);
  expect(logOdds(weights, read('swolen hip'))).toBeGreaterThan(0);
  expect(logOdds(weights, read('stronger hip'))).toBeLessThan(0);
});

it('gives the same weights every time', () => {
  expect(fitWeights(examples, 4096)).toEqual(fitWeights(examples, 4096));
});
