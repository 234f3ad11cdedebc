import { PHRASES } from './phraseRewrites';
import { standardSpelling } from './spelling';
import { SYMBOLS } from './symbolRewrites';
import type { Rewrite } from './wording';

function rewrite(text: string, rules: Rewrite[]): string {
  return rules.reduce(
    (current, [pattern, replacement]) =>
      typeof replacement === 'string'
        ? current.replace(pattern, replacement)
        : current.replace(pattern, replacement),
    text,
  );
}

/**
 * Everyday typing in one plain form: "Tue/Thu, an hr & a half" becomes "tuesday / thursday , 90 min".
 * Words stand one space apart, with " , " between clauses and " . " between sentences.
 */
export function normalise(typed: string): string {
  const plain = typed
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  const spelled = rewrite(plain, SYMBOLS).replace(
    /\b(?:2day|2moro|2nite|2night|[a-z]+)\b/g,
    standardSpelling,
  );
  return rewrite(spelled, PHRASES).trim();
}
