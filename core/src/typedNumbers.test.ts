import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readClock, readDecimal } from './typedNumbers';
import { describeClock } from './units';

it.each([
  ['62.5', 62.5],
  [' 62,5 ', 62.5],
  [',5', 0.5],
  ['60.', 60],
  ['0,125', 0.125],
  ['６２．５', 62.5],
])('reads %s', (typed, value) => {
  expect(readDecimal(typed)).toEqual({ value });
});

it.each(['', '.', '1,2,3', '-5', '1e3', '0x10', '6 2', '60kg', '9'.repeat(400)])(
  'has a message for "%s"',
  (typed) => {
    expect(readDecimal(typed)).toEqual({ problem: 'Enter a number such as 62.5.' });
  },
);

it('asks which number 1,000 is', () => {
  expect(readDecimal('1,000')).toEqual({ problem: 'Type 1000 or 1.' });
});

it('reads a comma and a point alike', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), (hundredths) => {
      const typed = String(hundredths / 100);
      expect(readDecimal(typed)).toEqual({ value: hundredths / 100 });
      expect(readDecimal(typed.replace('.', ','))).toEqual({ value: hundredths / 100 });
    }),
    { seed: 625 },
  );
});

it('reads a bare number in the unit of its field', () => {
  expect([readClock('25', 'minutes'), readClock('25', 'seconds')]).toEqual([{ value: 1_500 }, { value: 25 }]);
});

it.each(['', '4:60', '4:5', '1:2:3:4', '-1:00', ':30'])('has a message for the time "%s"', (typed) => {
  expect(readClock(typed, 'minutes').problem).toBe('Enter a time such as 25:00 or 1:05:00.');
});

it('reads back any time that it shows', () => {
  fc.assert(
    fc.property(fc.nat(400_000), (seconds) => {
      expect(readClock(describeClock(seconds), 'minutes')).toEqual({ value: seconds });
    }),
    { seed: 625 },
  );
});
