import { button, shown, signIn, tab } from './support/athletes';
import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

test('with no network at all, the web app opens and reaches screens that it has not shown before', async ({
  page,
  context,
  server,
}) => {
  await signIn(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();
  await context.setOffline(true);

  await page.reload();
  await tab(page, 'Train').click();
  await button(page, 'Add a session').click();
  await button(page, 'Enter a run by hand').click();
  await expect(shown(page, /^Distance/)).toBeVisible();
});
