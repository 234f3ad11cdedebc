import fc from 'fast-check';
import { axisTicks, tickLabel, type AxisKind } from './axis';

const labels = (low: number, high: number, kind: AxisKind) =>
  axisTicks(low, high, kind).map((tick) => tickLabel(tick, kind));

test('ticks are round in the unit of their axis', () => {
  expect(labels(0, 3, 'whole')).toEqual(['0', '1', '2', '3']);
  expect(labels(0, 18_400, 'whole')).toEqual(['0', '5k', '10k', '15k', '20k']);
  expect(labels(60, 61.25, 'decimal')).toEqual(['60', '60.5', '61', '61.5']);
});

test('a faster pace is higher', () => {
  expect(labels(275, 350, 'pace')).toEqual(['6:00', '5:30', '5:00', '4:30']);
});

test('level data still gets an axis', () => {
  expect(labels(0, 0, 'whole')).toEqual(['0', '1']);
  expect(labels(60, 60, 'decimal')).toEqual(['55', '60', '65']);
});

test('a few ticks enclose any data', () => {
  const value = fc.nat(1e9).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(value, value, fc.constantFrom('whole', 'decimal', 'clock', 'pace'), (a, b, kind) => {
      const ticks = axisTicks(Math.min(a, b), Math.max(a, b), kind);
      expect(Math.min(...ticks)).toBeLessThanOrEqual(Math.min(a, b));
      expect(Math.max(...ticks)).toBeGreaterThanOrEqual(Math.max(a, b));
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(6);
    }),
    { seed: 6 },
  );
});
