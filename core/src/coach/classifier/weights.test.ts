import fc from 'fast-check';
import { expect, it } from 'vitest';
import { logOdds, packWeights } from './weights';

it('reads each weight back to within half a step, through JSON', () => {
  const weight = fc.integer({ min: -1200, max: 1200 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(fc.array(weight), weight, (others, bias) => {
      const weights = Float32Array.from([1, ...others]);
      const stored = JSON.parse(JSON.stringify(packWeights(bias, weights)));
      weights.forEach((expected, slot) => {
        const odds = logOdds(stored, new Map([[slot + weights.length, 1]]));
        expect(Math.abs(odds - bias - expected)).toBeLessThanOrEqual(stored.step / 2 + 1e-6);
      });
    }),
    { seed: 4 },
  );
});
