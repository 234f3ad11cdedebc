import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Dice {
  /** A whole number, both ends included. */
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same throws, so every server draws the same samples. */
export function seededDice(seed: number): Dice {
  const generator = mersenne(seed);
  const between = (low: number, high: number): number =>
    uniformInt(generator, Math.round(low), Math.round(high));
  return {
    between,
    chance: (probability) => between(0, 999) < probability * 1_000,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}
