import { randomUUID } from 'node:crypto';
import type { Route } from '@playwright/test';
import { button, createAthlete, shown, signIn, tab } from './support/athletes';
import { expect, test } from './support/fixtures';
import { enterFlightMode } from './support/network';
import { choose, postCard, publish, scrollTo, videoFile } from './support/posts';
import { storedText } from './support/storage';

test('the feed takes one request a page, and Back returns to the same place', async ({ page }) => {
  const author = await createAthlete(page.request, 'author');
  for (let number = 25; number >= 1; number--) await publish(page, author, `Post ${number}`);
  const requests: string[] = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'xhr' && requests.push(new URL(request.url()).pathname),
  );

  await page.goto('/');
  await button(page, 'Continue as guest').click();
  await expect(tab(page, 'Explore')).toHaveAttribute('aria-selected', 'true');
  const card = await scrollTo(page, 'Post 23');
  expect(requests.filter((path) => !path.startsWith('/app/'))).toEqual(['/feed', '/feed']);

  const before = await card.boundingBox();
  await card.getByRole('link', { name: 'Open post' }).click();
  await expect(shown(page, 'No comments yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => card.boundingBox()).toEqual(before);
});

test('a return to a stale feed keeps a deep place with no request, and its top reads one page', async ({
  page,
}) => {
  const author = await createAthlete(page.request, 'author');
  for (let number = 22; number >= 1; number--) await publish(page, author, `Post ${number}`);
  await page.goto('/');
  await button(page, 'Continue as guest').click();
  const card = await scrollTo(page, 'Post 21');
  const before = await card.boundingBox();
  await publish(page, author, 'Fresh');
  const cursors: (string | null)[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/feed') cursors.push(searchParams.get('cursor'));
  });

  await page.evaluate(() => {
    const realNow = Date.now;
    Date.now = () => realNow() + 3_600_000;
  });
  const land = await enterFlightMode(page);
  await expect(shown(page, 'Offline')).toBeVisible();
  await land();
  await expect(shown(page, 'Offline')).toBeHidden();
  await expect.poll(() => card.boundingBox()).toEqual(before);
  expect(cursors).toEqual([]);

  await page.mouse.wheel(0, -100_000);
  await expect(postCard(page, 'Fresh')).toBeVisible();
  expect(cursors).toEqual([null]);
});

test('a profile shows all its posts on a second visit too, and drops a deleted one on a return', async ({
  page,
}) => {
  const author = await createAthlete(page.request, 'author');
  for (let number = 21; number >= 2; number--) await publish(page, author, `Post ${number}`);
  const newest = await publish(page, author, 'Post 1');
  const tile = (caption: string) => page.getByRole('link', { name: `Open post: ${caption}`, exact: true });
  const makeStale = () =>
    page.evaluate(() => {
      const now = Date.now;
      Date.now = () => now() + 3_600_000;
    });
  await page.setViewportSize({ width: 390, height: 1_400 });
  await page.goto('/app/u/author');
  await expect(tile('Post 21')).toBeVisible();

  await button(page, 'Back').click();
  await makeStale();
  const reread = page.waitForResponse(/\/posts$/);
  await postCard(page, 'Post 1').getByText('Test author').click();
  await reread;
  await expect(tile('Post 21')).toBeVisible();

  await author.call('DELETE', `/posts/${newest.id}`);
  await makeStale();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(tile('Post 1')).toBeHidden();
});

test('a feed whose end is reached while it is being read again goes on to the next page', async ({
  page,
}) => {
  const author = await createAthlete(page.request, 'author');
  for (let number = 21; number >= 1; number--) await publish(page, author, `Post ${number}`);
  await page.goto('/');
  await button(page, 'Continue as guest').click();
  await expect.poll(() => storedText(page)).toContain('Post 20');

  const held = new Promise<Route>((resolve) => void page.route(/\/feed\?/, resolve, { times: 1 }));
  await page.reload();
  await expect(postCard(page, 'Post 1')).toBeVisible();
  await scrollTo(page, 'Post 20');
  await (await held).continue();
  await expect(postCard(page, 'Post 21')).toBeAttached();
});

test('offline, the last page shows under the banner, after a cold start too', async ({ page }) => {
  await publish(page, await createAthlete(page.request, 'author'), 'Seen before');
  await page.goto('/');
  await button(page, 'Continue as guest').click();
  await expect(postCard(page, 'Seen before')).toBeVisible();

  const land = await enterFlightMode(page);
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(postCard(page, 'Seen before')).toBeVisible();
  await expect(button(page, 'Post a photo or video')).toBeDisabled();
  await land();
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('a slow feed shows a skeleton, and a 5xx offers Retry', async ({ page }) => {
  await publish(page, await createAthlete(page.request, 'author'), 'Worth the wait');
  let answer = () => {};
  const asked = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/feed?*', async (route) => asked.then(() => route.fulfill({ status: 503 })));
  await page.goto('/');
  await button(page, 'Continue as guest').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  answer();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute('**/feed?*');
  await button(page, 'Retry').click();
  await expect(postCard(page, 'Worth the wait')).toBeVisible();
});

test('a video plays muted until tapped, and only while on screen', async ({ page }) => {
  const author = await createAthlete(page.request, 'author');
  for (let number = 4; number >= 1; number--) await publish(page, author, `Photo ${number}`);
  await publish(page, author, 'Clip', videoFile());
  await page.goto('/');
  await button(page, 'Continue as guest').click();

  const video = page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  await expect(video).toHaveJSProperty('muted', true);
  await button(page, 'Turn sound on').click();
  await expect(video).toHaveJSProperty('muted', false);
  await scrollTo(page, 'Photo 3');
  await expect(video).toHaveCount(0);
});

test('Search ignores a leading @ and takes an underscore literally; a profile lists its posts', async ({
  page,
}) => {
  await createAthlete(page.request, 'axb');
  await publish(page, await createAthlete(page.request, 'a_b'), '<script>alert(1)</script>');
  await page.goto('/');
  await button(page, 'Continue as guest').click();
  await button(page, 'Search').click();
  await page.getByLabel('Search by handle').fill('@A_');
  await expect(button(page, /@a.b$/)).toHaveCount(1);
  await button(page, /@a_b$/).click();
  await page.getByRole('link', { name: /^Open post: / }).click();
  await expect(shown(page, '<script>alert(1)</script>')).toBeVisible();
});

test('a shared link leads a newcomer into the app, where Back goes to Feed', async ({ page, context }) => {
  const post = await publish(page, await createAthlete(page.request, 'author'), 'Shared around');
  await page.goto(`/p/${post.id}`);
  await page.locator(`a[href$="/app/p/${post.id}"]`).first().click();
  await expect(page.getByRole('heading', { name: 'Post' })).toBeVisible();

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => Object.assign(navigator, { share: undefined }));
  await button(page, 'Share post').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    new URL(`/p/${post.id}`, page.url()).href,
  );

  await button(page, 'Back').click();
  await expect(tab(page, 'Explore')).toBeVisible();
  await page.goto(`/app/p/${randomUUID()}`);
  await expect(shown(page, 'This post isn’t available')).toBeVisible();
});

test('a like and a follow show at once, and roll back when refused', async ({ page }) => {
  await publish(page, await createAthlete(page.request, 'author'), 'Likeable');
  await signIn(page);
  await tab(page, 'Following').click();
  await expect(shown(page, 'Follow athletes to fill your feed')).toBeVisible();
  await button(page, 'Go to Explore').click();

  let refuse = () => {};
  const hold = () =>
    page.route(/\/(like|follow)$/, (route) => void (refuse = () => route.fulfill({ status: 500 })), {
      times: 1,
    });
  const expectRollback = async (before: string, during: string) => {
    await hold();
    await Promise.all([page.waitForRequest(/\/(like|follow)$/), button(page, before).click()]);
    await expect(button(page, during)).toBeVisible();
    refuse();
    await expect(button(page, before)).toBeVisible();
  };
  await expectRollback('Like, 0 likes', 'Unlike, 1 like');
  await page.getByRole('link', { name: /@author/ }).click();
  await expectRollback('Follow', 'Unfollow');

  await Promise.all([page.waitForResponse(/\/follow$/), button(page, 'Follow').click()]);
  await button(page, 'Back').click();
  await tab(page, 'Following').click();
  await expect(postCard(page, 'Likeable')).toBeVisible();
});

test('after signing out, a post that was opened no longer shows as liked', async ({ page }) => {
  const post = await publish(page, await createAthlete(page.request, 'author'), 'Likeable');
  await signIn(page);
  await Promise.all([page.waitForResponse(/\/like$/), button(page, 'Like, 0 likes').click()]);
  await page.getByRole('link', { name: 'Open post' }).click();
  await expect(shown(page, 'No comments yet')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Your profile').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Continue as guest').click();

  await page.route(`**/posts/${post.id}`, (route) => route.abort());
  await page.getByRole('link', { name: 'Open post' }).click();
  await expect(shown(page, 'No comments yet')).toBeVisible();
  await expect(button(page, 'Like, 1 like')).toBeVisible();
});

test('acceptance check 11: 501 characters disable Send and show the counter', async ({ page }) => {
  await publish(page, await createAthlete(page.request, 'author'), 'Talk about it');
  await signIn(page);
  await button(page, '0 comments').click();
  const field = page.getByLabel('Add a comment');

  await field.fill('x'.repeat(501));
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(shown(page, '501/500')).toBeVisible();

  // The phone and the server both count an emoji as one.
  await field.fill('💪'.repeat(500));
  await expect(shown(page, '500/500')).toBeVisible();
  const [reply] = await Promise.all([
    page.waitForResponse((reply) => reply.request().method() === 'POST'),
    button(page, 'Send').click(),
  ]);
  expect(reply.status()).toBe(201);
});

test('a refused comment returns to the field, and an own comment can be deleted', async ({ page }) => {
  await publish(page, await createAthlete(page.request, 'author'), 'Talk about it');
  await signIn(page);
  await button(page, '0 comments').click();
  await expect(shown(page, 'No comments yet')).toBeVisible();
  const field = page.getByLabel('Add a comment');

  await page.route('**/comments', (route) => route.abort(), { times: 1 });
  await field.fill('Strong finish');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(field).toHaveValue('Strong finish');

  await Promise.all([page.waitForResponse('**/comments'), button(page, 'Send').click()]);
  await expect(button(page, '1 comment')).toBeVisible();
  await page.reload();
  await Promise.all([
    page.waitForResponse('**/comments/*'),
    choose(button(page, 'Comment options'), 'Delete'),
  ]);
  await page.reload();
  await expect(shown(page, 'No comments yet')).toBeVisible();
});

test.describe('with samples', () => {
  test.use({ samples: true });

  test('a guest sees posts that are marked as samples', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Continue as guest').click();
    await expect(page.getByRole('article').first().getByText('Sample', { exact: true })).toBeVisible();
  });
});

test('a comment that fails after its page was left is there on the way back', async ({ page }) => {
  await publish(page, await createAthlete(page.request, 'author'), 'Talk about it');
  await signIn(page);
  await button(page, '0 comments').click();
  await expect(shown(page, 'No comments yet')).toBeVisible();

  const held = new Promise<Route>((hold) => void page.route('**/comments', hold, { times: 1 }));
  await page.getByLabel('Add a comment').fill('Strong finish');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await (await held).abort();
  await button(page, '0 comments').click();
  await expect(page.getByLabel('Add a comment')).toHaveValue('Strong finish');
});
