import { randomUUID } from 'node:crypto';
import type { Media } from '@athlete/core/api/media';
import sharp from 'sharp';
import type { Client, Reply, TestAthlete } from './client';
import { openSocket } from './socket';
import { aRun, aWorkout, steadyRoute } from './training';

export function bodyOf({ status, body }: Reply) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function aPhotoForm() {
  const photo = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(photo)]), 'photo.jpg');
  return form;
}

/** Has two athletes use every part of the server, and gives the addresses at which the first sees the result. */
export async function useEverything(server: {
  url: string;
  signIn: (handle: string) => Promise<TestAthlete>;
}) {
  const [ada, ben, cat] = [
    await server.signIn('ada'),
    await server.signIn('ben'),
    await server.signIn('cat'),
  ];
  const [workoutId, runId, postId, deletedId] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const { mediaUrl, thumbUrl }: Media = bodyOf(await ada.post('/media', await aPhotoForm()));
  const conversationId = bodyOf(await ada.post('/conversations', { userId: ben.id })).id;
  const socket = await openSocket(server.url, ben.token);
  await socket.say(conversationId, 'Track at six? 🏃');
  socket.close();

  const coachReply = bodyOf(
    await ada.post('/coach', { id: randomUUID(), text: 'Give me a leg workout', today: '2026-06-17' }),
  );
  [
    await ada.patch('/me', { sport: 'Course à pied', units: 'mi', hideRouteEnds: false }),
    await ada.put(
      `/workouts/${workoutId}`,
      aWorkout({ exercises: [{ name: 'Squat', sets: [{ reps: 5, weightKg: 102.058 }] }] }),
    ),
    await ada.put(`/workouts/${deletedId}`, aWorkout()),
    await ada.delete(`/workouts/${deletedId}`),
    await ada.put(`/runs/${runId}`, aRun({ route: steadyRoute(60) })),
    await ada.post('/posts', { id: postId, mediaUrl, caption: 'Hill repeats' }),
    await ada.post('/plan-notes', { id: randomUUID(), text: 'Legs', plan: coachReply.plan }),
    await ada.put(`/users/${cat.id}/block`),
    await ben.put(`/users/${ada.id}/follow`),
    await ben.put(`/posts/${postId}/like`),
    await ben.post(`/posts/${postId}/comments`, { id: randomUUID(), text: 'Strong!' }),
    await ben.post('/reports', { targetType: 'post', targetId: postId, reason: 'spam' }),
  ].forEach(bodyOf);

  const addresses: string[] = [
    ...['/me', '/me/blocks', '/feed', `/posts/${postId}/comments`, mediaUrl, thumbUrl],
    ...[`/workouts/${workoutId}`, `/runs/${runId}`, '/training/changes', '/coach/messages', '/plan-notes'],
    ...['/conversations', `/conversations/${conversationId}/messages`],
  ];
  return {
    ada,
    ben,
    addresses,
    ids: [workoutId, runId, postId, conversationId, ada.id, ben.id, cat.id],
    mediaUrl,
  };
}

/** The reply at each address, as JSON can hold it. */
export async function readAll(client: Client, addresses: string[]) {
  const replies: Record<string, unknown> = {};
  for (const address of addresses) {
    const body = bodyOf(await client.get(address));
    replies[address] = Buffer.isBuffer(body) ? body.toString('base64') : body;
  }
  return replies;
}
