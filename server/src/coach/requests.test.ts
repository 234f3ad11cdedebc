import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readCases } from '../../scripts/coach/requestCases';
import { runCase } from '../../scripts/coach/scoreRequests';
import { createBrain } from './brain';

const FOLDER = join(import.meta.dirname, '../../test/coach/requests');

describe.each(readdirSync(FOLDER))('%s', (file) => {
  it.each(readCases(join(FOLDER, file)))('$text', async (testCase) => {
    const { unmet, reply } = await runCase(testCase, createBrain());
    expect(unmet, reply?.text).toEqual([]);
  });
});
