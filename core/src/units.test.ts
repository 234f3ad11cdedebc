import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  describeClock,
  describeDistance,
  describeMinutes,
  describePace,
  describeWeight,
  KILOGRAMS_PER,
  paceSecPerKm,
  weightIn,
} from './units';

it('shows 5 km in 25:00 in both units', () => {
  const pace = paceSecPerKm(5_000, 1_500);
  expect([describeDistance(5_000, 'km'), describePace(pace, 'km')]).toEqual(['5.00 km', '5:00 /km']);
  expect([describeDistance(5_000, 'mi'), describePace(pace, 'mi')]).toEqual(['3.11 mi', '8:03 /mi']);
});

it('has a pace only from 50 m', () => {
  expect(describePace(paceSecPerKm(49.9, 15), 'km')).toBe('–:–– /km');
  expect(describePace(paceSecPerKm(50, 15), 'km')).toBe('5:00 /km');
});

it('rounds a time before splitting it', () => {
  expect([0, 299.4, 299.6, 3_599.5, 3_905].map(describeClock)).toEqual([
    '0:00',
    '4:59',
    '5:00',
    '1:00:00',
    '1:05:05',
  ]);
  expect([45, 59.6, 65].map(describeMinutes)).toEqual(['45 min', '1 h', '1 h 5 min']);
});

it.each([
  [1_005, '1.01 km'],
  [5_015, '5.02 km'],
  [4_994.9, '4.99 km'],
  [42_195, '42.20 km'],
])('rounds %d m to %s', (distanceM, shown) => {
  expect(describeDistance(distanceM, 'km')).toBe(shown);
});

it('shows a weight without needless decimals', () => {
  expect([describeWeight(62.5, 'kg'), describeWeight(100, 'lb'), describeWeight(1_200, 'kg')]).toEqual([
    '62.5 kg',
    '220.46 lb',
    '1,200 kg',
  ]);
});

it('gives back any weight as it was typed', () => {
  fc.assert(
    fc.property(fc.nat(200_000), fc.constantFrom('kg', 'lb'), (hundredths, unit) => {
      expect(weightIn((hundredths / 100) * KILOGRAMS_PER[unit], unit)).toBe(hundredths / 100);
    }),
    { seed: 225, examples: [[22_500, 'lb']] },
  );
});
