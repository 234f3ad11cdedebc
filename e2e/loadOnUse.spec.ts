import { button, shown } from './support/athletes';
import { expect, test } from './support/fixtures';

test.use({ samples: true });

test('the feed shows without the other screens’ script, and they open once it can be fetched', async ({
  page,
}) => {
  await page.goto('/app/');
  await button(page, 'Continue as guest').click();
  await expect(page.getByRole('article').first()).toBeVisible();

  await page.route('**/__common-*', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('article').first()).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(shown(page, 'This screen stopped working')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Send code')).toBeVisible();
});
