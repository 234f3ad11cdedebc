import { expect, it } from 'vitest';
import { countCharacters, pluralize } from './text';

it('counts code points', () => {
  expect(['', 'run', '🏃', 'é'.normalize('NFD')].map(countCharacters)).toEqual([0, 3, 1, 2]);
});

it('uses the singular for exactly one', () => {
  expect([0, 1, 1_200].map((count) => pluralize(count, 'set'))).toEqual(['0 sets', '1 set', '1,200 sets']);
  expect(pluralize(2, 'entry', 'entries')).toBe('2 entries');
});
