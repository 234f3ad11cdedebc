import { randomUUID } from 'node:crypto';
import { PAGE_SIZE, SOCKET_SIGNED_OUT } from '@athlete/core/api/limits';
import { describe, expect, test } from 'vitest';
import type { Json } from '../../test/client';
import { serverForTests, startServer, type TestServer } from '../../test/server';
import { openSocket } from '../../test/socket';
import { notificationsMissed } from '../db/notifications';

const server = serverForTests();

async function startChat(on: TestServer = server, benOn = on) {
  const [ada, ben] = [await on.signIn(), await on.signIn()];
  const { id } = (await ada.post('/conversations', { userId: ben.id })).body;
  const [adaSocket, benSocket] = [
    await openSocket(on.url, ada.token),
    await openSocket(benOn.url, ben.token),
  ];
  return { id, ada, ben, adaSocket, benSocket };
}
const textsOf = (page: Json) => page.items.map(({ text }: Json) => text);

test('a pair has one conversation, which the other sees once it has a message', async () => {
  const { id, ada, ben, adaSocket, benSocket } = await startChat();
  expect((await ada.get('/conversations')).body.items).toMatchObject([{ id, lastMessage: null }]);
  expect((await ben.get('/conversations')).body.items).toEqual([]);

  const sent = await adaSocket.say(id, ' Track at six? ');
  expect(sent).toMatchObject({
    type: 'message.new',
    message: { senderId: ada.id, text: 'Track at six?', seq: 1 },
  });
  expect(await benSocket.next()).toEqual(sent);
  expect((await ben.get('/conversations')).body.items).toMatchObject([
    { id, other: { handle: ada.handle }, lastMessage: sent.message, unreadCount: 1 },
  ]);
  expect((await ben.post('/conversations', { userId: ada.id })).body.id).toBe(id);
  expect((await ada.post('/conversations', { userId: ada.id })).status).toBe(400);
  expect((await ada.post('/conversations', { userId: randomUUID() })).status).toBe(404);
});

test('reading moves the unread mark forward only, and tells both members', async () => {
  const { id, ada, ben, adaSocket, benSocket } = await startChat();
  const ids: string[] = [];
  for (const text of ['One', 'Two', 'Three']) ids.push((await adaSocket.say(id, text)).message.id);
  for (const index of [1, 0])
    benSocket.send({ type: 'message.read', conversationId: id, messageId: ids[index] });

  expect(await adaSocket.next()).toEqual({
    type: 'message.read',
    conversationId: id,
    messageId: ids[1],
    userId: ben.id,
  });
  benSocket.send('anything');
  while ((await benSocket.next()).type !== 'error');
  expect((await ben.get(`/conversations/${id}`)).body.unreadCount).toBe(1);
  expect((await ada.get(`/conversations/${id}`)).body.unreadCount).toBe(0);
});

test('the unread tally counts conversations past the first page, and none that a block hides', async () => {
  const ada = await server.signIn();
  const senders = [];
  for (let count = 0; count <= PAGE_SIZE; count++) {
    const sender = await server.signIn();
    const { id } = (await sender.post('/conversations', { userId: ada.id })).body;
    const socket = await openSocket(server.url, sender.token);
    for (const text of ['One', 'Two']) await socket.say(id, text);
    senders.push(sender);
  }
  expect((await ada.get('/conversations/unread')).body).toEqual({ conversations: PAGE_SIZE + 1 });
  expect((await senders[0]!.get('/conversations/unread')).body).toEqual({ conversations: 0 });

  await ada.put(`/users/${senders[0]!.id}/block`, {});
  expect((await ada.get('/conversations/unread')).body).toEqual({ conversations: PAGE_SIZE });
});

test('a message sent twice is stored and delivered once, and confirmed each time', async () => {
  const { id, ben, adaSocket, benSocket } = await startChat();
  const messageId = randomUUID();
  expect(await adaSocket.say(id, 'Hello', messageId)).toEqual(await adaSocket.say(id, 'Hello', messageId));
  await adaSocket.say(id, 'Again');

  expect([(await benSocket.next()).message.text, (await benSocket.next()).message.text]).toEqual([
    'Hello',
    'Again',
  ]);
  expect(await benSocket.say(id, 'Mine now', messageId)).toMatchObject({
    type: 'error',
    code: 'conflict',
    id: messageId,
  });
  expect(textsOf((await ben.get(`/conversations/${id}/messages`)).body)).toEqual(['Hello', 'Again']);
});

test('a burst keeps its order, and pages run back from the latest or on from `after`', async () => {
  const { id, ben, adaSocket, benSocket } = await startChat();
  const texts = Array.from({ length: 120 }, (_, index) => `Lap ${index}`);
  for (const text of texts)
    adaSocket.send({ type: 'message.send', id: randomUUID(), conversationId: id, text });
  const received = [];
  while (received.length < texts.length) received.push((await benSocket.next()).message);
  expect(textsOf({ items: received })).toEqual(texts);

  const read = async (query: string) => (await ben.get(`/conversations/${id}/messages?${query}`)).body;
  const latest = await read('');
  expect(textsOf(latest)).toEqual(texts.slice(70));
  expect(textsOf(await read(`cursor=${latest.nextCursor}`))).toEqual(texts.slice(20, 70));
  const missed = await read(`after=${received[59].id}`);
  expect(textsOf(missed)).toEqual(texts.slice(60, 110));
  expect(await read(`cursor=${missed.nextCursor}`)).toEqual({ items: received.slice(110), nextCursor: null });
  expect(textsOf(await read('after='))).toEqual(texts.slice(0, 50));
});

test('the list pages from the newest activity, without repeats when times are equal', async () => {
  const ada = await server.signIn();
  const ids: string[] = [];
  for (let count = 0; count < 23; count++) {
    ids.push((await ada.post('/conversations', { userId: (await server.signIn()).id })).body.id);
  }
  server.clock.advance(1_000);
  await (await openSocket(server.url, ada.token)).say(ids[5]!, 'Still on?');

  const first = (await ada.get('/conversations')).body;
  const second = (await ada.get(`/conversations?cursor=${first.nextCursor}`)).body;
  expect(first.items[0].id).toBe(ids[5]);
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
});

test('a bad frame gets an error and leaves the socket open; an oversized one closes it', async () => {
  const { id, adaSocket } = await startChat();
  for (const frame of ['{', 'null', { type: 'message.shout' }, { type: 'message.send', id: 7 }]) {
    adaSocket.send(frame);
    expect(await adaSocket.next()).toMatchObject({ type: 'error', code: 'invalid' });
  }
  for (const text of [' ', 'a\0', '💪'.repeat(2_001)])
    expect((await adaSocket.say(id, text)).code).toBe('invalid');
  expect((await adaSocket.say(id, '💪'.repeat(2_000))).type).toBe('message.new');
  adaSocket.send('a'.repeat(40_000));
  expect(await adaSocket.closed).toBe(1009);
});

test('an outsider can neither read nor write, and a socket needs a token and our origin', async () => {
  const { id } = await startChat();
  const eve = await server.signIn();
  expect((await eve.get(`/conversations/${id}/messages`)).status).toBe(404);
  expect((await (await openSocket(server.url, eve.token)).say(id, 'Hello')).code).toBe('not_found');
  await expect(openSocket(server.url, 'stale')).rejects.toThrow('401');
  await expect(openSocket(server.url, eve.token, { origin: 'https://elsewhere.example' })).rejects.toThrow(
    '403',
  );

  await (
    await openSocket(`${server.url}/health?token=${eve.token}&`, eve.token)
  ).closed;
  expect(server.logLines.join()).not.toContain(eve.token);
});

describe('on sockets that are already open', () => {
  test('a block stops messages both ways and hides the conversation until it is lifted', async () => {
    const { id, ada, ben, adaSocket, benSocket } = await startChat();
    await adaSocket.say(id, 'Before');
    await benSocket.next();
    await ada.put(`/users/${ben.id}/block`);

    for (const [athlete, socket, other] of [
      [ada, adaSocket, ben],
      [ben, benSocket, ada],
    ] as const) {
      expect(await socket.say(id, 'During')).toMatchObject({ type: 'error', code: 'not_found' });
      expect((await athlete.get('/conversations')).body.items).toEqual([]);
      expect((await athlete.get(`/conversations/${id}/messages`)).status).toBe(404);
      expect((await athlete.post('/conversations', { userId: other.id })).status).toBe(404);
    }
    await ada.delete(`/users/${ben.id}/block`);
    await benSocket.say(id, 'After');
    expect(textsOf((await ada.get(`/conversations/${id}/messages`)).body)).toEqual(['Before', 'After']);
  });

  test('a suspension stops sending but not reading', async () => {
    const { id, ada, adaSocket, benSocket } = await startChat();
    await server.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', ada.id).execute();
    expect((await adaSocket.say(id, 'Hello')).code).toBe('suspended');
    await benSocket.say(id, 'Hello');
    expect((await adaSocket.next()).type).toBe('message.new');
  });

  test('signing out closes that token’s socket and no other', async () => {
    const { id, ada, adaSocket } = await startChat();
    const tablet = await openSocket(server.url, (await server.signIn(ada.handle)).token);
    await ada.post('/auth/sign-out');
    expect(await adaSocket.closed).toBe(SOCKET_SIGNED_OUT);
    expect((await tablet.say(id, 'Hello')).type).toBe('message.new');
  });

  test('a token that ended unannounced receives nothing more', async () => {
    const { id, ben, adaSocket, benSocket } = await startChat();
    await server.db.deleteFrom('sessions').where('userId', '=', ben.id).execute();
    await adaSocket.say(id, 'Private');
    expect([(await benSocket.next()).code, await benSocket.next()]).toEqual(['unauthorized', undefined]);
  });

  test('clients are sent to catch up when notifications may have been missed', async () => {
    const { adaSocket } = await startChat();
    await server.services.notifications.publish(notificationsMissed, null);
    expect(await adaSocket.closed).toBe(1013);
  });
});

test('a deleted athlete’s messages stay under "Deleted user" until the other leaves too', async () => {
  const { id, ada, ben, adaSocket, benSocket } = await startChat();
  await adaSocket.say(id, 'Goodbye');
  await benSocket.next();
  expect((await server.services.exportAccount(ada.id)).records.messages).toMatchObject([{ text: 'Goodbye' }]);
  expect((await server.services.exportAccount(ben.id)).records.messages).toEqual([]);

  await ada.delete('/me');
  expect(await adaSocket.closed).toBe(SOCKET_SIGNED_OUT);
  await server.runJobs();
  expect((await ben.get('/conversations')).body.items).toMatchObject([
    {
      other: { displayName: 'Deleted user', handle: null, isDeleted: true },
      lastMessage: { text: 'Goodbye' },
    },
  ]);
  expect((await benSocket.say(id, 'Wait')).code).toBe('recipient_deleted');

  await ben.delete('/me');
  await server.runJobs();
  expect(
    await server.db.selectFrom('messages').select('id').where('conversationId', '=', id).execute(),
  ).toEqual([]);
});

test('outside --local, an athlete sends 120 messages a minute', async () => {
  const live = await startServer({ local: false });
  const { id, adaSocket } = await startChat(live);
  const replies = await Promise.all(Array.from({ length: 121 }, () => adaSocket.say(id, 'Go')));
  expect(replies.filter(({ type }) => type === 'error')).toMatchObject([{ code: 'rate_limited' }]);
  await live.close();
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'the longest message and a sign-out cross between servers',
  async () => {
    const other = await startServer({ beside: server });
    const { id, ben, adaSocket, benSocket } = await startChat(server, other);
    const sent = await adaSocket.say(id, '💪'.repeat(2_000));
    expect(await benSocket.next()).toEqual(sent);
    await ben.post('/auth/sign-out');
    expect(await benSocket.closed).toBe(SOCKET_SIGNED_OUT);
    await other.close();
  },
);

test('missed messages can be asked for by the time of the last one seen', async () => {
  const { id, ben, adaSocket } = await startChat();
  const { message } = await adaSocket.say(id, 'Seen');
  server.clock.advance(1_000);
  await adaSocket.say(id, 'Missed');
  const after = async (instant: string) =>
    textsOf((await ben.get(`/conversations/${id}/messages?after=${instant}`)).body);
  expect(await after(message.createdAt)).toEqual(['Missed']);
  expect(await after('1970-01-01T00:00:00Z')).toEqual(['Seen', 'Missed']);
});
