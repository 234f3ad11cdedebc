import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { ask } from '../../../test/coach/conversation';

const answers = JSON.parse(
  readFileSync(new URL('../../../test/coach/commonQuestions.json', import.meta.url), 'utf8'),
);

it.each(Object.entries<string>(answers))('answers %j with %j', (question, opening) => {
  const { text, plan } = ask(question);
  expect(text.slice(0, opening.length)).toBe(opening);
  expect(plan).toBeUndefined();
});
