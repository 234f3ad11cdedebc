const SHORTHAND = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['dumbell', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['banded', 'band'],
  ['ohp', 'overhead press'],
  ['rdl', 'romanian deadlift'],
  ['flye', 'fly'],
  ['flie', 'fly'],
]);

/** Pairs that people write as one word or two. */
const SPLIT_WORDS =
  /\b(?:(?:pull|push|chin|sit|step|press|get) (?:up|down)|dead lift|skull crusher|body weight)/g;

function singular(word: string): string {
  if (/(?:ss|ch)es$/.test(word)) return word.slice(0, -2);
  return word.length > 2 ? word.replace(/([^s])s$/, '$1') : word;
}

/** Lower case, without accents or punctuation, words one space apart. */
export function plainText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s()[\].,:;/_–—-]+/g, ' ')
    .trim();
}

/** The words of a name, each in one spelling: "DB Pull-Ups" gives dumbbell, pullup. */
export function wordsOf(name: string): string[] {
  return plainText(name)
    .replace(SPLIT_WORDS, (pair) => pair.replace(' ', ''))
    .split(' ')
    .map(singular)
    .flatMap((word) => (SHORTHAND.get(word) ?? word).split(' '));
}
