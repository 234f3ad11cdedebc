import type { Fix } from '@athlete/core/api/runs';
import { expect, type Page } from '@playwright/test';
import { START_MS } from '../../core/test/traces';
import { button, shown, tab } from './athletes';

/** The page's clock: held at `heldMs` during a run, so that only fixes move it, and otherwise real time plus a shift. */
interface SimulatedClock {
  heldMs?: number;
  shiftMs: number;
}

declare global {
  interface Window {
    simulated: { clock: SimulatedClock; watchers: Map<number, PositionCallback> };
  }
}

// It runs in the page, and must declare no function: tsx would wrap that in a helper which the page lacks.
function simulateInPage(firstMs: number): void {
  const realNow = Date.now;
  const kept = sessionStorage.getItem('clock');
  const watchers = new Map<number, PositionCallback>();
  let lastId = 0;
  window.simulated = { watchers, clock: kept ? JSON.parse(kept) : { shiftMs: firstMs - realNow() } };
  addEventListener('pagehide', () => sessionStorage.setItem('clock', JSON.stringify(window.simulated.clock)));
  Date.now = () => window.simulated.clock.heldMs ?? realNow() + window.simulated.clock.shiftMs;
  navigator.geolocation.watchPosition = (watcher) => (watchers.set(++lastId, watcher), lastId);
  navigator.geolocation.clearWatch = (id) => void watchers.delete(id);
}

/**
 * Replaces the browser's GPS and clock, from the next page load on. The day is that of `START_MS`.
 * Playwright's own geolocation will not do, as its timestamps ignore Playwright's clock.
 */
export async function simulateGps(page: Page): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(simulateInPage, START_MS);
}

export async function holdClockAt(page: Page, second: number): Promise<void> {
  await page.evaluate((atMs) => void (window.simulated.clock.heldMs = atMs), START_MS + second * 1_000);
}

/** Hands the app each fix at the time that it is stamped with. */
export async function playFixes(page: Page, fixes: readonly Fix[]): Promise<void> {
  await page.waitForFunction(() => window.simulated.watchers.size > 0);
  await page.evaluate(async (json) => {
    for (const [index, { lat, lng, t, acc }] of (JSON.parse(json) as Fix[]).entries()) {
      window.simulated.clock.heldMs = t;
      const position = { coords: { latitude: lat, longitude: lng, accuracy: acc }, timestamp: t };
      for (const watcher of window.simulated.watchers.values()) watcher(position as GeolocationPosition);
      if (index % 50 === 0) await new Promise((resolve) => setTimeout(resolve));
    }
  }, JSON.stringify(fixes));
}

export async function openRecorder(page: Page): Promise<void> {
  await tab(page, 'Train').click();
  await button(page, 'Add a session').click();
  await button(page, 'Start run').last().click();
}

export async function startRun(page: Page): Promise<void> {
  await expect(button(page, 'Start')).toBeVisible();
  await holdClockAt(page, 0);
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
}

/** Pauses, holds Finish until the summary opens, and lets the clock run again. */
export async function finishRun(page: Page): Promise<void> {
  await button(page, 'Pause').click();
  await button(page, 'Hold to finish').hover();
  await page.mouse.down();
  await expect(shown(page, 'Run summary')).toBeVisible();
  await page.mouse.up();
  await page.evaluate(() => {
    const { heldMs = 0, shiftMs } = window.simulated.clock;
    window.simulated.clock = { shiftMs };
    window.simulated.clock.shiftMs += heldMs - Date.now();
  });
}
