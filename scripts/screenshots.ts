import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { leg } from '../core/test/traces';
import { button, signIn, tab } from '../e2e/support/athletes';
import { browserOptions } from '../e2e/support/browser';
import { ask } from '../e2e/support/coach';
import { holdClockAt, playFixes, simulateGps, startRun } from '../e2e/support/gps';
import { lakeLoop, logSeason } from '../e2e/support/season';
import { startTrialServer } from './trialServer';

const OUTPUT = 'docs/screens.png';
const PHONE = { width: 390, height: 844 };
/** Where a phone has its status bar and home indicator. */
const INSETS = { top: 16, bottom: 10 };
const GAP = 20;
const CORNER = 28;
const SETTLE_MS = 800;

async function photograph(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  const corners = `<svg width="${PHONE.width}" height="${PHONE.height + INSETS.top + INSETS.bottom}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`;
  return sharp(await page.screenshot())
    .resize(PHONE)
    .extend({ ...INSETS, extendWith: 'copy' })
    .composite([{ input: Buffer.from(corners), blend: 'dest-in' }])
    .toBuffer();
}

async function visitScreens(page: Page): Promise<Buffer[]> {
  const athlete = await signIn(page, 'sample_you', { displayName: 'You' });
  await page.getByRole('article').first().waitFor();
  const feed = await photograph(page);

  const runId = await logSeason(athlete);
  await simulateGps(page);
  await page.goto('/app/train');
  await tab(page, 'Progress').click();
  await page.locator('canvas').first().waitFor();
  const progress = await photograph(page);

  await tab(page, 'Coach').click();
  await ask(page, 'Plan my week: lift on wed and sat, run on thu and sun, 60 min, full gym');
  await button(page, 'Save as plan note').click();
  await button(page, 'Saved · Open plan').click();
  await button(page, /^Wed 11 Mar/)
    .last()
    .click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  const plan = await photograph(page);

  await page.goto('/app/train');
  await button(page, /^Push day/)
    .first()
    .click();
  await button(page, 'Repeat workout').click();
  await page.getByRole('textbox', { name: 'Bench Press set 1 kg' }).fill('75');
  await page.getByRole('checkbox', { name: 'Bench Press set 1 done' }).click();
  await holdClockAt(page, 6 * 60);
  await page.getByRole('checkbox', { name: 'Bench Press set 2 done' }).click();
  await holdClockAt(page, 6 * 60 + 38);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  const workout = await photograph(page);

  await page.goto(`/app/runs/${runId}`);
  await button(page, 'Race this run').click();
  await startRun(page);
  await playFixes(page, leg({ metres: 4_300, seconds: 1_250, course: lakeLoop }));
  return [feed, workout, await photograph(page), progress, plan];
}

const server = await startTrialServer({ samples: true });
const browser = await chromium.launch(browserOptions());
try {
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: PHONE,
    deviceScaleFactor: 2,
    locale: 'en-CA',
    timezoneId: 'UTC',
    serviceWorkers: 'block',
  });
  await sharp(await visitScreens(page), { join: { across: 5, shim: GAP, background: '#0000' } })
    .png({ palette: true, effort: 10 })
    .toFile(OUTPUT);
  console.log(`Wrote ${OUTPUT}`);
} finally {
  await browser.close();
  await server.stop();
}
