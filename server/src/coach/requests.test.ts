import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { logsFor, readCases } from '../../scripts/coach/requestCases';
import { unmetExpectations } from '../../scripts/coach/unmetExpectations';
import { converse } from '../../test/coach/conversation';

const FOLDER = join(import.meta.dirname, '../../test/coach/requests');

describe.each(readdirSync(FOLDER))('%s', (file) => {
  it.each(readCases(join(FOLDER, file)))('$text', (testCase) => {
    const { history, text, today, units } = testCase;
    const weightUnit = units === 'mi' ? 'lb' : 'kg';
    const [reply, ...earlier] = converse([...history, text], {
      today,
      units,
      weightUnit,
      logs: logsFor(testCase),
    }).reverse();
    const planBefore = earlier.find(({ plan }) => plan)?.plan;
    expect(unmetExpectations(testCase, { ...reply!, source: 'built-in' }, planBefore), reply!.text).toEqual(
      [],
    );
  });
});
