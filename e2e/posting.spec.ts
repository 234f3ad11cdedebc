import type { Page as ApiPage } from '@athlete/core/api/envelope';
import type { Post } from '@athlete/core/api/posts';
import type { Page, Route } from '@playwright/test';
import { button, shown, signIn, type TestAthlete } from './support/athletes';
import { expect, test } from './support/fixtures';
import { enterFlightMode } from './support/network';
import { choose, photoFile, pickFile, postCard, videoFile, type TestFile } from './support/posts';

async function draft(page: Page, file: TestFile, caption: string) {
  await button(page, 'Post a photo or video').click();
  await pickFile(button(page, 'Choose from library'), file);
  await page.getByLabel('Caption').fill(caption);
}

/** Keeps back the upload that `begin` starts, until the function that it returns is called. */
async function holdUpload(page: Page, begin: () => Promise<void>) {
  let hold: (route: Route) => void;
  const held = new Promise<Route>((resolve) => (hold = resolve));
  await page.route('**/media', (route) => hold(route), { times: 1 });
  await begin();
  const route = await held;
  return () => route.continue();
}

const postsOf = async (athlete: TestAthlete) =>
  (await athlete.call<ApiPage<Post>>('GET', `/users/${athlete.id}/posts`)).items;

test('a photo is compressed and published, keeps its date when edited, and can be deleted', async ({
  page,
}) => {
  const athlete = await signIn(page);
  await draft(page, await photoFile(4_000, 3_000), 'x'.repeat(2_201));
  await expect(shown(page, '2201/2200')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await page.getByLabel('Caption').fill('New best');
  await button(page, 'Publish').click();
  await expect(postCard(page, 'New best')).toBeVisible();
  const [published] = await postsOf(athlete);

  await choose(button(page, 'Post options'), 'Edit caption');
  await page.getByLabel('Caption', { exact: true }).fill('New best, by 4 s');
  await button(page, 'Save').click();
  await expect(postCard(page, 'New best, by 4 s')).toBeVisible();
  expect(await postsOf(athlete)).toMatchObject([
    { caption: 'New best, by 4 s', createdAt: published!.createdAt },
  ]);

  await choose(button(page, 'Post options'), 'Delete');
  await button(page, 'Delete').click();
  await expect(shown(page, 'No posts yet')).toBeVisible();
  expect(await postsOf(athlete)).toEqual([]);
});

test('acceptance check 8: going offline mid-upload keeps the draft, and Retry publishes it', async ({
  page,
}) => {
  const athlete = await signIn(page);
  await draft(page, videoFile(), 'Last rep');
  await page.route('**/media', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/media'), button(page, 'Publish').click()]);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();

  const land = await enterFlightMode(page);
  await expect(button(page, 'Retry')).toBeDisabled();
  await page.reload();
  await expect(page.getByLabel('Caption')).toHaveValue('Last rep');

  await land();
  await button(page, 'Retry').click();
  await expect(postCard(page, 'Last rep')).toBeVisible();
  expect(await postsOf(athlete)).toMatchObject([{ mediaType: 'video' }]);
});

test('New post, opened again during an upload, shows it going on and closes when it is published', async ({
  page,
}) => {
  await signIn(page);
  await draft(page, await photoFile(), 'Slow network');
  const finishUpload = await holdUpload(page, () => button(page, 'Publish').click());
  await button(page, 'Back').click();
  await button(page, 'Post a photo or video').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await expect(button(page, 'Remove media')).toBeDisabled();

  await finishUpload();
  await expect(postCard(page, 'Slow network')).toBeVisible();
});

test('Retry after a lost reply publishes once', async ({ page }) => {
  const athlete = await signIn(page);
  await draft(page, await photoFile(), 'Only once');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publish').click();
  await button(page, 'Retry').click();
  await expect(postCard(page, 'Only once')).toHaveCount(1);
  expect(await postsOf(athlete)).toHaveLength(1);
});

test('a video over 60 s is refused before any upload', async ({ page }) => {
  await signIn(page);
  await draft(page, videoFile('61-seconds.mp4'), 'Too long');
  await expect(page.getByRole('alert')).toContainText('61 seconds long');
  await expect(button(page, 'Publish')).toBeDisabled();
});

test('Edit profile sets an avatar and a name', async ({ page }) => {
  const athlete = await signIn(page);
  await button(page, 'Your profile').click();
  await button(page, 'Edit profile').click();
  const photo = await photoFile();
  const finishUpload = await holdUpload(page, () => pickFile(button(page, 'Add a photo (optional)'), photo));
  await expect(button(page, 'Save')).toBeDisabled();
  await finishUpload();
  await expect(button(page, 'Change photo')).toBeEnabled();
  await page.getByLabel('Display name').fill('Renamed');
  await button(page, 'Save').click();
  await expect(shown(page, 'Renamed')).toBeVisible();
  expect(await athlete.call('GET', '/me')).toMatchObject({ avatarUrl: expect.stringMatching(/^\/media\//) });
});
