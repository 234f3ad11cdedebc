import type { Page } from '@playwright/test';

const isApi = (url: URL) => !url.pathname.startsWith('/app/') || url.pathname.endsWith('config.json');

/**
 * Cuts the app off from the server, across reloads, and returns the way back.
 * The app's own files still load, as they do on a phone.
 */
export async function enterFlightMode(page: Page): Promise<() => Promise<void>> {
  const announce = (online: boolean) =>
    page.evaluate((online) => {
      sessionStorage.setItem('flightMode', String(!online));
      window.dispatchEvent(new Event(online ? 'online' : 'offline'));
    }, online);
  const followSwitch = () => {
    Object.defineProperty(navigator, 'onLine', {
      configurable: true,
      get: () => sessionStorage.getItem('flightMode') !== 'true',
    });
  };

  await page.addInitScript(followSwitch);
  await page.evaluate(followSwitch);
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  await announce(false);
  return async () => {
    await page.unroute(isApi);
    await announce(true);
  };
}
