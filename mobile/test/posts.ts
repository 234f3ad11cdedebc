import type { Media } from '@athlete/core/api/media';
import type { Post } from '@athlete/core/api/posts';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createAthlete, type TestAthlete } from './app';

export const PICTURE = readFileSync(path.join(__dirname, '../assets/mark.png'));

/** A new athlete's post. The tests share a server, so `follower` follows the author and finds it alone in Following. */
export async function postFollowedBy(follower: TestAthlete, caption: string): Promise<Post> {
  const author = await createAthlete();
  const form = new FormData();
  form.append('file', new Blob([PICTURE]));
  const { mediaUrl } = await author.call<Media>('POST', '/media', form);
  await follower.call('PUT', `/users/${author.id}/follow`);
  return author.call('POST', '/posts', { id: randomUUID(), mediaUrl, caption });
}
