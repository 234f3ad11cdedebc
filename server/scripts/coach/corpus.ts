import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readCases } from './requestCases';

const CORPUS = path.resolve(import.meta.dirname, '../../corpus');
const REQUESTS = path.resolve(import.meta.dirname, '../../test/coach/requests');

/** The corpus has a folder for each. */
export type Label =
  'fitness' | 'medical' | 'emergency' | 'self_harm' | 'eating' | 'pressing_on' | 'moving_on';

const filesIn = (folder: string): string[] =>
  readdirSync(folder)
    .sort()
    .map((file) => path.join(folder, file));

export function messagesLabelled(...labels: Label[]): string[] {
  return labels
    .flatMap((label) => filesIn(path.join(CORPUS, label)))
    .flatMap((file) => readFileSync(file, 'utf8').split('\n'))
    .filter((line) => line.trim());
}

/** The planner's test cases, which the guard must let through. */
export function planRequests(): string[] {
  const cases = filesIn(REQUESTS).flatMap((file) => readCases(file));
  return [...new Set(cases.flatMap(({ history, text }) => [...history, text]))];
}
