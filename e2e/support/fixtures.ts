import { test as base, expect, type Page } from '@playwright/test';
import { startTrialServer, type TrialServer } from '../../scripts/trialServer';

export { expect };

interface Fixtures {
  /** Set it with `test.use({ samples: true })` to start with the sample athletes and posts. */
  samples: boolean;
  server: TrialServer;
  /** Opens another phone: a browser with its own storage. */
  newPhone: () => Promise<Page>;
  /** Opens another tab of the same browser, at `path`. */
  newTab: (path: string) => Promise<Page>;
}

function failOnCrash(page: Page, crashes: string[]): Page {
  return page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
}

/** Every test gets its own server and an empty database, and fails if the app throws. */
export const test = base.extend<Fixtures>({
  samples: [false, { option: true }],
  server: async ({ samples }, use) => {
    const server = await startTrialServer({ samples });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    await use(failOnCrash(page, crashes));
    expect(crashes).toEqual([]);
  },
  newTab: async ({ context }, use) => {
    const crashes: string[] = [];
    await use(async (path) => {
      const page = failOnCrash(await context.newPage(), crashes);
      await page.goto(path);
      return page;
    });
    expect(crashes).toEqual([]);
  },
  newPhone: async ({ browser, baseURL }, use) => {
    const crashes: string[] = [];
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage({ baseURL });
      pages.push(page);
      return failOnCrash(page, crashes);
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(crashes).toEqual([]);
  },
});
