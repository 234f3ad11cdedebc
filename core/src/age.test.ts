import { expect, test } from 'vitest';
import { describeAge } from './age';

const now = new Date(2027, 5, 20, 12).getTime();

test.each([
  [new Date(now + 90_000), 'now'],
  [new Date(now - 59_000), 'now'],
  [new Date(now - 59 * 60_000), '59 min'],
  [new Date(now - 23.9 * 3_600_000), '23 h'],
  [new Date(now - 6.9 * 86_400_000), '6 d'],
  [new Date(2027, 0, 2, 12), '2 Jan'],
  [new Date(2026, 11, 31, 12), '31 Dec 2026'],
])('%s reads as %s', (then, age) => {
  expect(describeAge(then.toISOString(), now)).toBe(age);
});
