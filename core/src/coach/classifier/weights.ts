import type { Features } from './features';

/**
 * A logistic regression over hashed features. Each weight is one printable character, so a model is a string that a
 * phone loads without parsing.
 */
export interface Weights {
  bias: number;
  /** What one character code is worth. */
  step: number;
  packed: string;
}

const ZERO = 'Q'.charCodeAt(0);
const STEPS_EACH_WAY = 45;

export function packWeights(bias: number, weights: Float32Array): Weights {
  const step = weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / STEPS_EACH_WAY;
  const packed = Array.from(weights, (weight) => String.fromCharCode(ZERO + Math.round(weight / step)));
  return { bias, step, packed: packed.join('') };
}

/** Above zero, the label is likelier than not. */
export function logOdds({ bias, step, packed }: Weights, features: Features): number {
  let sum = 0;
  features.forEach((strength, hash) => {
    sum += strength * (packed.charCodeAt(hash % packed.length) - ZERO);
  });
  return bias + step * sum;
}
