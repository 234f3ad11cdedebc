import type { Post } from '@athlete/core/api/posts';
import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { button, type TestAthlete } from './athletes';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function photoFile(width = 400, height = 300): Promise<TestFile> {
  const buffer = await sharp({ create: { width, height, channels: 3, background: '#0e7490' } })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export function videoFile(name = 'located.webm'): TestFile {
  const buffer = readFileSync(new URL(`../../server/test/videos/${name}`, import.meta.url));
  return { name, mimeType: `video/${name.split('.').at(-1)}`, buffer };
}

/** Publishes through the API. */
export async function publish(
  page: Page,
  author: TestAthlete,
  caption: string,
  file?: TestFile,
): Promise<Post> {
  const upload = await page.request.post('/media', {
    headers: { authorization: `Bearer ${author.token}` },
    multipart: { file: file ?? (await photoFile()) },
  });
  await expect(upload).toBeOK();
  return author.call('POST', '/posts', {
    id: randomUUID(),
    mediaUrl: (await upload.json()).mediaUrl,
    caption,
  });
}

export function postCard(page: Page, caption: string): Locator {
  return page.getByRole('article').filter({ has: page.getByText(caption, { exact: true }) });
}

/** Opens a "…" menu and picks from it. */
export async function choose(menu: Locator, item: string): Promise<void> {
  await menu.click();
  await button(menu.page().getByRole('dialog'), item).click();
}

export async function pickFile(opener: Locator, file: TestFile): Promise<void> {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
}

/** Scrolls with the wheel, as a person would, until a post is wholly on screen. */
export async function scrollTo(page: Page, caption: string): Promise<Locator> {
  const card = postCard(page, caption);
  await page.mouse.move(195, 400);
  await expect(async () => {
    if ((await card.count()) === 0) await page.mouse.wheel(0, 700);
    expect(await card.count()).toBe(1);
    // The list recycles its rows, so this one may hold another post by the time that it is in view.
    await card.evaluate((element) => element.scrollIntoView({ block: 'center' }), null, { timeout: 2_000 });
    await expect(card).toBeInViewport({ timeout: 2_000 });
  }).toPass({ intervals: [100] });
  return card;
}
