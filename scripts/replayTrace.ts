// Plays a trace through the recorder screen of the built app, against a real server with a throwaway database.
import { parseArgs } from 'node:util';
import type { RunSummary } from '@athlete/core/api/runs';
import { describeClock, describeDistance, describePace } from '@athlete/core/units';
import { chromium, expect } from '@playwright/test';
import { START_MS } from '../core/test/traces';
import { button, shown, signIn, tab } from '../e2e/support/athletes';
import { browserOptions } from '../e2e/support/browser';
import { finishRun, openRecorder, playFixes, simulateGps, startRun } from '../e2e/support/gps';
import { readTrace } from './traceFile';
import { startTrialServer } from './trialServer';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { watch: { type: 'boolean' } },
});
const [file] = positionals;
if (!file) {
  console.error('Usage: npm run replay -- TRACE.json [--watch] (see docs/runs.md)');
  process.exit(2);
}
const { fixes, trueDistanceM } = readTrace(file);
const shiftMs = START_MS - fixes[0].t;

const server = await startTrialServer();
try {
  const browser = await chromium.launch({
    ...browserOptions(),
    headless: !values.watch,
    slowMo: values.watch ? 700 : 0,
  });
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 390, height: 844 },
      timezoneId: 'UTC',
    });
    await simulateGps(page);
    const athlete = await signIn(page);
    await openRecorder(page);
    await startRun(page);
    await playFixes(
      page,
      fixes.map((fix) => ({ ...fix, t: fix.t + shiftMs })),
    );
    await finishRun(page);
    console.log(
      `Recorded  ${fixes.length} fixes${trueDistanceM === undefined ? '' : ` over a true ${trueDistanceM} m`}`,
    );

    await button(page, 'Save run').click();
    const card = button(page, /, Synced$/);
    await expect(card.or(button(page, 'Save anyway'))).toBeVisible({ timeout: 60_000 });
    if (!(await card.isVisible())) await button(page, 'Save anyway').click();
    console.log(`Log       ${await card.getAttribute('aria-label')}`);

    const { items } = await athlete.call<{ items: [RunSummary] }>('GET', '/runs');
    const { distanceM, movingSec, avgPaceSecPerKm } = items[0];
    console.log(
      `Server    ${describeDistance(distanceM, 'km')}, ${describeClock(movingSec)}, ${describePace(avgPaceSecPerKm, 'km')}`,
    );

    await tab(page, 'Progress').click();
    console.log(`Progress  ${await shown(page, /^\d+ workouts?, \d+ runs?$/).innerText()} this week`);
  } finally {
    await browser.close();
  }
} finally {
  await server.stop();
}
