import {
  button,
  createAthlete,
  enterEmailAndCode,
  setUpProfile,
  shown,
  signIn,
  tab,
} from './support/athletes';
import { expect, test } from './support/fixtures';
import { enterFlightMode } from './support/network';

test('a newcomer signs in, sets up a profile and stays signed in', async ({ page }) => {
  await createAthlete(page.request, 'Taken');
  await page.goto('/');
  await enterEmailAndCode(page, ' New@Example.com ');
  await expect(page.getByText('Your workouts, runs and routes are private.')).toBeVisible();

  await setUpProfile(page, 'a!');
  await expect(shown(page, 'Use 3 to 20 letters, digits or underscores.')).toBeVisible();
  await setUpProfile(page, 'taken');
  await expect(page.getByRole('alert')).toContainText('taken');

  // An account without a handle returns to Profile setup.
  await page.reload();
  await setUpProfile(page, 'newcomer');
  await expect(tab(page, 'Feed')).toHaveAttribute('aria-selected', 'true');
  await page.reload();
  await button(page, 'Your profile').click();
  await expect(shown(page, '@newcomer')).toBeVisible();
});

test('the own profile follows a change of handle, and leads to Settings without a network', async ({
  page,
}) => {
  await signIn(page);
  await button(page, 'Your profile').click();
  await button(page, 'Edit profile').click();
  await page.getByLabel('Handle').fill('renamed');
  await button(page, 'Save').click();
  await expect(shown(page, '@renamed')).toBeVisible();
  await expect(button(page, 'Edit profile')).toBeVisible();

  await enterFlightMode(page);
  await page.reload();
  await button(page, 'Settings').click();
  await expect(button(page, /^Sign out/)).toBeVisible();
});

test('a refused or unreachable request keeps the typed e-mail', async ({ page }) => {
  await page.goto('/');
  const email = page.getByLabel('E-mail', { exact: true });
  await email.fill('no-at-sign');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  await page.route('**/auth/request', (route) => route.abort(), { times: 1 });
  await email.fill('runner@example.com');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(email).toHaveValue('runner@example.com');

  await button(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).fill('123456');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('code');
  await button(page, 'Change e-mail').click();
  await expect(email).toHaveValue('runner@example.com');
});

test('a stale token opens Sign-in, where Continue as guest still works', async ({ page }) => {
  await signIn(page);
  await page.route('**/me', (route) => route.continue({ headers: { authorization: 'Bearer ended' } }));
  await page.reload();
  await button(page, 'Continue as guest').click();
  await expect(shown(page, 'No posts yet')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(page, 'Continue as guest')).toBeHidden();
});

test.describe('on a phone set to the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as miles and pounds, can be changed, and outlast signing out', async ({ page }) => {
    await page.goto('/');
    await enterEmailAndCode(page, 'us@example.com');
    await setUpProfile(page, 'miler');
    await button(page, 'Your profile').click();
    await button(page, 'Settings').click();
    await expect(page.getByRole('radio', { name: 'mi' })).toBeChecked();
    await expect(page.getByRole('radio', { name: 'lb' })).toBeChecked();
    await expect(page.getByRole('switch', { name: /Hide the start/ })).toBeChecked();

    await Promise.all([page.waitForResponse('**/me'), page.getByRole('radio', { name: 'kg' }).click()]);
    await button(page, 'Sign out').click();
    await enterEmailAndCode(page, 'us@example.com');
    await expect(tab(page, 'Train')).toBeVisible();
    await page.goto('/app/settings');
    await expect(page.getByRole('radio', { name: 'kg' })).toBeChecked();
  });
});
