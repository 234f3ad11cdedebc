import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** `CHROMIUM_PATH`, or a Chromium on the PATH. Without either, Playwright uses its own. */
export function systemBrowser(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
    undefined
  );
}

export function browserOptions(): LaunchOptions {
  return { executablePath: systemBrowser() };
}
