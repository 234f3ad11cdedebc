import type { Post } from '@athlete/core/api/posts';
import type { Page } from '@playwright/test';
import {
  button,
  createAthlete,
  enterEmailAndCode,
  setUpProfile,
  shown,
  tab,
  type TestAthlete,
} from './support/athletes';
import { expect, test } from './support/fixtures';
import { choose, postCard, publish, scrollTo } from './support/posts';
import { storedText } from './support/storage';

let author: TestAthlete;
let post: Post;

test.beforeEach(async ({ page }) => {
  author = await createAthlete(page.request, 'author');
  post = await publish(page, author, 'Hill repeats');
});

async function browseAsGuest(page: Page) {
  await page.goto('/');
  await button(page, 'Continue as guest').click();
}

async function signUpFromPrompt(page: Page, prompt: string) {
  await expect(shown(page, prompt)).toBeVisible();
  await button(page, 'Sign up or sign in').click();
  await enterEmailAndCode(page, 'new@example.com');
  await setUpProfile(page, 'newcomer');
}

const likeCount = async () => (await author.call<Post>('GET', `/posts/${post.id}`)).likeCount;

test('acceptance check 1: a guest who taps like gets the prompt, and the count is unchanged', async ({
  page,
}) => {
  await browseAsGuest(page);
  await button(page, 'Like, 0 likes').click();
  await expect(shown(page, 'Sign up to like this post')).toBeVisible();
  await button(page, 'Not now').click();
  await expect(button(page, 'Like, 0 likes')).toBeVisible();
  expect(await likeCount()).toBe(0);
});

for (const closesApp of [false, true]) {
  test(`after sign-up the athlete is at the same post, liked once${closesApp ? ', though the app was closed meanwhile' : ''}`, async ({
    page,
  }) => {
    for (let number = 24; number >= 1; number--) await publish(page, author, `Post ${number}`);
    const likes: string[] = [];
    page.on('request', (request) => request.url().endsWith('/like') && likes.push(request.method()));
    await browseAsGuest(page);
    await button(await scrollTo(page, 'Hill repeats'), 'Like, 0 likes').click();
    await button(page, 'Sign up or sign in').click();
    await page.getByLabel('E-mail', { exact: true }).fill('new@example.com');
    await button(page, 'Send code').click();
    await expect(shown(page, 'Check your mail')).toBeVisible();

    await expect.poll(() => storedText(page)).toContain('new@example.com');
    if (closesApp) await page.goto('/app/');
    await page.getByLabel('Code', { exact: true }).fill('000000');
    await button(page, 'Sign in').click();
    await setUpProfile(page, 'newcomer');

    await expect(button(postCard(page, 'Hill repeats'), 'Unlike, 1 like')).toBeInViewport();
    await expect.poll(likeCount).toBe(1);
    await page.reload();
    await expect(postCard(page, 'Post 1')).toBeVisible();
    expect(likes).toEqual(['PUT']);
  });
}

test('a follow is completed on the same profile, after a restart', async ({ page }) => {
  await page.goto('/app/u/author');
  await button(page, 'Follow').click();
  await expect(shown(page, 'Sign up to follow @author')).toBeVisible();
  await button(page, 'Sign up or sign in').click();
  await enterEmailAndCode(page, 'new@example.com');
  await expect(page.getByLabel('Handle')).toBeVisible();
  await page.goto('/app/');
  await setUpProfile(page, 'newcomer');
  await expect(button(page, 'Unfollow')).toBeVisible();
  await expect
    .poll(async () => (await author.call<{ followerCount: number }>('GET', '/me')).followerCount)
    .toBe(1);
});

test('backing out of Sign-in forgets what was tried', async ({ page }) => {
  await browseAsGuest(page);
  await button(page, 'Like, 0 likes').click();
  await button(page, 'Sign up or sign in').click();
  await button(page, 'Continue as guest').click();
  await button(page, 'Sign in').click();
  await enterEmailAndCode(page, author.email);
  await expect(button(page, 'Your profile')).toBeVisible();
  await expect(button(page, 'Like, 0 likes')).toBeVisible();
});

const journeys: [prompt: string, path: string, act: (page: Page) => Promise<void>, arrival: string][] = [
  ['message @author', 'u/author', (page) => button(page, 'Message').click(), 'Say hello'],
  ['block @author', 'u/author', (page) => choose(button(page, 'Profile options'), 'Block'), 'Block @author?'],
  [
    'report this athlete',
    'u/author',
    (page) => choose(button(page, 'Profile options'), 'Report'),
    'Report user',
  ],
  ['post a photo or video', 'feed', (page) => button(page, 'Post a photo or video').click(), 'New post'],
  ['log your training', 'feed', (page) => tab(page, 'Train').click(), 'Log your first session'],
  ['message athletes', 'feed', (page) => tab(page, 'Messages').click(), 'No conversations yet'],
];

for (const [aim, path, act, arrival] of journeys) {
  test(`a guest who signs up to ${aim} arrives there`, async ({ page }) => {
    await browseAsGuest(page);
    await expect(postCard(page, 'Hill repeats')).toBeVisible();
    await page.goto(`/app/${path}`);
    await act(page);
    await signUpFromPrompt(page, `Sign up to ${aim}`);
    await expect(shown(page, arrival)).toBeVisible();
  });
}

test('a guest who signs up to comment finds the field ready', async ({ page }) => {
  await page.goto(`/app/p/${post.id}`);
  await button(page, 'Add a comment').click();
  await signUpFromPrompt(page, 'Sign up to comment');
  await expect(page.getByLabel('Add a comment')).toBeFocused();
});
