import { leg } from '../core/test/traces';
import { STRONG_CSV } from '../server/test/historyFiles';
import { button, createAthlete, enterEmailAndCode, setUpProfile, shown, tab } from './support/athletes';
import { bubbles, say } from './support/chat';
import { ask } from './support/coach';
import { expect, test } from './support/fixtures';
import { finishRun, openRecorder, playFixes, simulateGps, startRun } from './support/gps';
import { enterFlightMode } from './support/network';
import { photoFile, pickFile, postCard, publish } from './support/posts';

test.use({ locale: 'en-US' });

test('a new athlete goes from guest to deleted account, in pounds and miles', async ({ page }) => {
  test.slow();
  const friend = await createAthlete(page.request, 'friend');
  await publish(page, friend, 'Hill repeats');
  await simulateGps(page);

  await test.step('browse as a guest, and sign up to follow', async () => {
    await page.goto('/');
    await button(page, 'Continue as guest').click();
    await postCard(page, 'Hill repeats')
      .getByRole('link', { name: /@friend/ })
      .click();
    await button(page, 'Follow').click();
    await button(page, 'Sign up or sign in').click();
    await enterEmailAndCode(page, 'miler@example.com');
    await setUpProfile(page, 'miler');
    await expect(button(page, 'Unfollow')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('import a history', async () => {
    await tab(page, 'Train').click();
    await button(page, 'Import your history').click();
    const file = { name: 'strong.csv', mimeType: 'text/csv', buffer: Buffer.from(STRONG_CSV) };
    await pickFile(button(page, 'Choose a file'), file);
    await button(page, 'Import 2 workouts').click();
    await expect(button(page, 'Undo import of strong.csv')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, / lb, Synced$/)).toHaveCount(2);
  });

  await test.step('ask for a plan', async () => {
    await tab(page, 'Coach').click();
    await ask(page, 'Plan my week: lift on tue and fri, 30 min, dumbbells only');
    await button(page, 'Save as plan note').click();
    await expect(button(page, 'Saved · Open plan')).toBeVisible();
  });

  await test.step('lift and run without a network, then sync', async () => {
    const reconnect = await enterFlightMode(page);
    await tab(page, 'Train').click();
    await button(page, 'Start').click();
    await page
      .getByRole('textbox', { name: /set 1 lb$/ })
      .first()
      .fill('35');
    await page
      .getByRole('checkbox', { name: /set 1 done$/ })
      .first()
      .click();
    await button(page, 'Finish').click();
    await button(page, 'Leave them out').click();
    await expect(shown(page, /^35 lb × \d+$/)).toBeVisible();
    await button(page, 'Done').click();
    await expect(shown(page, /: done$/)).toBeVisible();

    await openRecorder(page);
    await startRun(page);
    await playFixes(page, leg({ metres: 1_609.344, seconds: 480 }));
    await finishRun(page);
    await button(page, 'Save run').click();
    await expect(button(page, /, Not synced yet$/)).toHaveCount(2);
    await reconnect();
    await expect(button(page, /1\.00 mi, 8:00, 8:00 \/mi, Synced$/)).toBeVisible();
    await expect(button(page, /, Not synced yet$/)).toHaveCount(0);
  });

  await test.step('post and chat', async () => {
    await tab(page, 'Feed').click();
    await button(page, 'Post a photo or video').click();
    await pickFile(button(page, 'Choose from library'), await photoFile());
    await page.getByLabel('Caption').fill('First mile');
    await button(page, 'Publish').click();
    await expect(postCard(page, 'First mile')).toBeVisible();
    await postCard(page, 'Hill repeats')
      .getByRole('link', { name: /@friend/ })
      .click();
    await button(page, 'Message').click();
    await say(page, 'Hills on Friday?');
    await expect(bubbles(page)).toHaveText(['Hills on Friday?']);
  });

  await test.step('delete the account', async () => {
    await page.goto('/app/settings');
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await button(page, 'Continue as guest').click();
    await expect(postCard(page, 'Hill repeats')).toBeVisible();
    await expect(postCard(page, 'First mile')).toHaveCount(0);
  });
});
