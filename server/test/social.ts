import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { Client, Json, Reply } from './client';

export function plainPhoto(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: '#3b82f6' } });
}

export function uploadFiles(athlete: Client, files: Record<string, Buffer>) {
  const form = new FormData();
  // The name and type say nothing true, because the server must not rely on them.
  for (const [field, bytes] of Object.entries(files))
    form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/png' }), 'upload.png');
  return athlete.post('/media', form);
}

function created({ status, body }: Reply): Json {
  expect(status, JSON.stringify(body)).toBe(201);
  return body;
}

export async function uploadPhoto(athlete: Client) {
  return created(await uploadFiles(athlete, { file: await plainPhoto().jpeg().toBuffer() }));
}

export async function publish(athlete: Client, caption = 'Leg day', mediaUrl?: string) {
  mediaUrl ??= (await uploadPhoto(athlete)).mediaUrl;
  return created(await athlete.post('/posts', { id: randomUUID(), mediaUrl, caption }));
}

export async function comment(athlete: Client, postId: string, text = 'Nice one') {
  return created(await athlete.post(`/posts/${postId}/comments`, { id: randomUUID(), text }));
}

export async function report(athlete: Client, targetType: string, targetId: string) {
  return created(await athlete.post('/reports', { targetType, targetId, reason: 'spam' }));
}

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

/** Every item of a list. `betweenPages` runs before each page after the first. */
export async function readAll(client: Client, path: string, betweenPages?: () => Promise<unknown>) {
  const items: Json[] = [];
  for (let cursor = ''; ; await betweenPages?.()) {
    const { status, body } = await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    expect(status).toBe(200);
    items.push(...body.items);
    if (body.nextCursor === null) return items;
    expect(body.items).toHaveLength(20);
    cursor = body.nextCursor;
  }
}
