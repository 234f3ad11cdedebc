import { hashOf, type Word } from './words';

/** How strongly a passage shows each feature, by the feature's hash. */
export type Features = Map<number, number>;

/** How far from a grouped word its neighbours are noted. */
const NEARBY_WORDS = 4;
/** Where amounts change their meaning: days of fasting, tablets, body weights and calories. */
const TELLING_AMOUNTS = [3, 8, 18, 48, 110, 1000, 1300];
const STRENGTH = { word: 1, pair: 1, spelling: 1.5, group: 2, hint: 0.5 };

/** Any change here, or to how words are read, needs `npm run train:guard`. */
export function featuresOf(words: readonly Word[]): Features {
  const features: Features = new Map();
  // A long passage would otherwise outweigh a short one by its length alone.
  const scale = 1 / Math.sqrt(words.length + 3);
  const add = (name: string, strength: number): void => {
    features.set(hashOf(name), strength * scale);
  };

  const earlierGroups = new Set<string>();
  words.forEach(({ text, stem, spellings, amount, group }, index) => {
    const before = words[index - 1]?.stem ?? '^';
    const after = words[index + 1]?.stem ?? '$';
    add(`=${text}`, STRENGTH.word);
    add(`${before} ${stem}`, STRENGTH.pair);
    for (const hash of spellings)
      features.set(hash, (STRENGTH.spelling * scale) / Math.sqrt(spellings.length));

    if (amount !== undefined) {
      for (const limit of TELLING_AMOUNTS)
        add(`${amount < limit ? '<' : '>'}${limit} ${after}`, STRENGTH.hint);
    }
    if (group !== undefined) {
      add(`@${group}`, STRENGTH.group);
      add(`${before} @${group}`, STRENGTH.pair);
      add(`@${group} ${after}`, STRENGTH.pair);
      for (const near of words.slice(Math.max(0, index - NEARBY_WORDS), index + NEARBY_WORDS + 1))
        add(`@${group} near ${near.stem}`, STRENGTH.hint);
      for (const other of earlierGroups) add([group, other].sort().join(' with '), STRENGTH.pair);
      earlierGroups.add(group);
    }
  });
  return features;
}
