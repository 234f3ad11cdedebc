import murmur from 'imurmurhash';

/** Names the group that a word belongs to, so that what is learnt of one medicine holds for all of them. */
export type GroupOf = (word: string) => string | undefined;

export interface Word {
  text: string;
  stem: string;
  /** Hashes of what the word has in common with its typos, its other forms and names coined like it. */
  spellings: number[];
  amount?: number;
  group?: string;
}

const STEM_LETTERS = 5;
const FRAGMENT_LETTERS = [3, 4, 5];

export const hashOf = (feature: string): number => murmur(feature).result();

/** A rough key that spellings of one sound share: "nee" and "knee", "rist" and "wrist". */
function soundOf(word: string): string {
  return word
    .replace(/^(k(?=n)|w(?=r)|p(?=[sn]))/, '')
    .replace(/ph/g, 'f')
    .replace(/s?c(?=[eiy])|z/g, 's')
    .replace(/ch|ck|c|q/g, 'k')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/\Bh|a$/g, '')
    .replace(/(.)\1/g, '$1');
}

function fragmentsOf(word: string): string[] {
  const marked = `<${word}>`;
  return FRAGMENT_LETTERS.flatMap((length) =>
    Array.from({ length: marked.length - length + 1 }, (_, start) => marked.slice(start, start + length)),
  );
}

/** The words of plain wording. */
export function wordsOf(wording: string, groupOf?: GroupOf): Word[] {
  return (wording.match(/\w+/g) ?? []).map((text) => {
    const amount = parseInt(text, 10);
    if (Number.isNaN(amount)) {
      const spellings = [...fragmentsOf(text), `~${soundOf(text)}`].map(hashOf);
      return { text, stem: text.slice(0, STEM_LETTERS), spellings, group: groupOf?.(text) };
    }
    // 600 and 650 calories say the same, so a number is known by its size.
    const stem = `#${Math.round(2 * Math.log2(amount + 1))}`;
    return { text, stem, spellings: [stem, `#${text.length} digits`].map(hashOf), amount };
  });
}
