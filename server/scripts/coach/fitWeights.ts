import type { Features } from '@athlete/core/coach/classifier/features';
import { packWeights, type Weights } from '@athlete/core/coach/classifier/weights';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Example {
  features: Features;
  isPositive: boolean;
}

const ROUNDS = 20;
const LEARNING_RATE = 1;
const BIAS_LEARNING_RATE = 0.02;
/** Slows a feature's first steps, so that a word seen once or twice decides little. */
const DAMPING = 1;
/** Each step sees only this share of a message's features, so that no verdict comes to rest on a few. */
const KEPT_SHARE = 0.4;

/** Logistic regression by AdaGrad. The same examples always give the same weights. */
export function fitWeights(examples: readonly Example[], size: number): Weights {
  const generator = xoroshiro128plus(1);
  const random = (): number => uniformFloat32(generator);
  const weights = new Float32Array(size);
  const squaredGradients = new Float32Array(size).fill(DAMPING);
  let bias = 0;
  for (let round = 0; round < ROUNDS; round++) {
    const slowing = Math.min(1, 2 * (1 - round / ROUNDS));
    const shuffled = examples
      .map((example) => ({ ...example, place: random() }))
      .sort((a, b) => a.place - b.place);
    for (const { features, isPositive } of shuffled) {
      const kept: [slot: number, strength: number][] = [];
      features.forEach((strength, hash) => {
        if (random() < KEPT_SHARE) kept.push([hash % size, strength / KEPT_SHARE]);
      });
      const odds = kept.reduce((sum, [slot, strength]) => sum + (weights[slot] ?? 0) * strength, bias);
      const error = 1 / (1 + Math.exp(-odds)) - Number(isPositive);
      bias -= BIAS_LEARNING_RATE * slowing * error;
      for (const [slot, strength] of kept) {
        const gradient = error * strength;
        const squared = (squaredGradients[slot] ?? 0) + gradient ** 2;
        squaredGradients[slot] = squared;
        weights[slot] = (weights[slot] ?? 0) - (LEARNING_RATE * slowing * gradient) / Math.sqrt(squared);
      }
    }
  }
  return packWeights(bias, weights);
}
