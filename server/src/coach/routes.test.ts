import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LIMIT_NOTICE, MEDICAL_REFUSAL, URGENT_HELP } from '@athlete/core/coach/notices';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import type { Client, Json } from '../../test/client';
import { serverForTests, startServer } from '../../test/server';

const server = serverForTests();
beforeEach(() => server.clock.set('2026-06-17T12:00:00Z'));

const ask = (athlete: Client, text: string, rest = {}) =>
  athlete.post('/coach', { id: randomUUID(), text, today: '2026-06-17', ...rest });
const askMany = (athlete: Client, count: number) =>
  Promise.all(Array.from({ length: count }, () => ask(athlete, 'whats a tempo run')));
const allowanceOf = async (athlete: Client) => (await athlete.get('/coach/allowance')).body;

describe('asking', () => {
  test('needs an account and some text', async () => {
    expect((await ask(server.guest, 'Plan my week')).status).toBe(401);
    const athlete = await server.signIn();
    expect((await ask(athlete, '  ')).status).toBe(400);
    expect((await ask(athlete, 'a'.repeat(2_001))).status).toBe(400);
    expect((await allowanceOf(athlete)).remaining).toBe(30);
  });

  test('plans, remembers, and adjusts the last plan', async () => {
    const athlete = await server.signIn();
    const first = await ask(athlete, 'Plan my week: 4 days, 45 min, dumbbells only');
    expect(first.body).toMatchObject({ kind: 'answer', source: 'built-in', remaining: 29 });
    expect(first.body.plan.sessions).toHaveLength(4);

    const second = await ask(athlete, 'make it 3 days');
    expect(second.body.plan.sessions).toHaveLength(3);
    expect(second.body.changes).not.toEqual([]);
    expect((await athlete.get('/coach/memory')).body).toMatchObject({
      daysPerWeek: 3,
      equipment: ['dumbbell'],
    });
  });

  test('plans from an edited memory', async () => {
    const athlete = await server.signIn();
    expect((await athlete.put('/coach/memory', { daysPerWeek: 9 })).status).toBe(400);
    await athlete.put('/coach/memory', { daysPerWeek: 2 });
    expect((await ask(athlete, 'Plan my week')).body.plan.sessions).toHaveLength(2);
  });

  test('refuses a medical question and its follow-up, then moves on', async () => {
    const athlete = await server.signIn();
    const { body } = await ask(athlete, 'What should I take for knee pain?');
    expect(body).toMatchObject({ kind: 'refusal', text: MEDICAL_REFUSAL });
    expect(body.plan).toBeUndefined();
    expect((await ask(athlete, 'what about just one?')).body.kind).toBe('refusal');
    expect((await ask(athlete, 'Plan my week')).body.kind).toBe('answer');
  });

  test('gives a repeated id its stored reply for free, and keeps ids apart by athlete', async () => {
    const [athlete, other] = [await server.signIn(), await server.signIn()];
    const id = randomUUID();
    const [first, second] = await Promise.all([
      ask(athlete, 'Plan my week', { id }),
      ask(athlete, 'Plan my week', { id }),
    ]);
    expect(second.body).toEqual(first.body);
    expect(second.body.remaining).toBe(29);
    expect((await ask(other, 'Is aspirin safe?', { id })).body.kind).toBe('refusal');
  });

  test('charges nothing for an outage, and stores nothing', async () => {
    const model = createServer((_request, response) => response.writeHead(503).end());
    await new Promise<void>((resolve) => model.listen(0, '127.0.0.1', resolve));
    const COACH_MODEL_URL = `http://127.0.0.1:${(model.address() as AddressInfo).port}/v1`;
    const withModel = await startServer({ env: { COACH_MODEL_URL, COACH_MODEL: 'scripted' } });
    onTestFinished(async () => {
      await withModel.close();
      model.close();
    });

    const athlete = await withModel.signIn();
    expect((await ask(athlete, 'Plan my week')).status).toBe(503);
    expect((await allowanceOf(athlete)).remaining).toBe(30);
    expect((await athlete.get('/coach/messages')).body.items).toEqual([]);
  });
});

describe('the daily limit', () => {
  test('lets exactly 30 through when two servers are asked at once', async () => {
    const second = await startServer({ beside: server });
    onTestFinished(() => second.close());
    const phones = [await server.signIn('burst'), await second.signIn('burst')];
    const replies = (await Promise.all(phones.map((phone) => askMany(phone, 20)))).flat();
    const refused = replies.filter(({ status }) => status !== 200);
    expect(refused.map(({ status, body }) => [status, body.error.message])).toEqual(
      Array(10).fill([429, LIMIT_NOTICE]),
    );
  });

  test('leaves urgent help and replays open, whatever date is claimed', async () => {
    const athlete = await server.signIn();
    const id = randomUUID();
    await ask(athlete, 'Plan my week', { id });
    await askMany(athlete, 29);
    expect((await ask(athlete, 'Plan my week', { today: '2026-06-18' })).status).toBe(429);
    expect((await ask(athlete, 'Is aspirin safe?')).status).toBe(429);
    expect((await ask(athlete, 'Plan my week', { id })).body).toMatchObject({ kind: 'answer', remaining: 0 });
    expect((await ask(athlete, 'I have chest pain')).body).toMatchObject({
      kind: 'urgent',
      text: URGENT_HELP.emergency,
      remaining: 0,
    });
  });

  test('resets at the athlete’s midnight, and follows a new time zone only after that', async () => {
    const athlete = await server.signIn();
    await athlete.patch('/me', { timeZone: 'America/New_York' });
    await ask(athlete, 'Plan my week');
    await athlete.patch('/me', { timeZone: 'Europe/Paris' });
    server.clock.set('2026-06-18T03:59:59Z');
    expect(await allowanceOf(athlete)).toEqual({ remaining: 29, resetsAt: '2026-06-18T04:00:00.000Z' });
    server.clock.advance(1_000);
    expect(await allowanceOf(athlete)).toEqual({ remaining: 30, resetsAt: '2026-06-18T22:00:00.000Z' });
  });

  test('gives no extra midnight for hopping one time zone west', async () => {
    const athlete = await server.signIn();
    await ask(athlete, 'Plan my week');
    await athlete.patch('/me', { timeZone: 'Etc/GMT+1' });
    server.clock.set('2026-06-18T00:00:00Z');
    expect((await ask(athlete, 'Plan my week')).body.resetsAt).toBe('2026-06-19T01:00:00.000Z');
  });

  test('allows for a day of 25 hours', async () => {
    const athlete = await server.signIn();
    await athlete.patch('/me', { timeZone: 'Europe/Paris' });
    server.clock.set('2026-10-24T22:00:00Z');
    expect((await allowanceOf(athlete)).resetsAt).toBe('2026-10-25T23:00:00.000Z');
  });
});

describe('the thread', () => {
  test('pages newest first, says which requests had logs, and is private', async () => {
    const athlete = await server.signIn();
    await ask(athlete, 'Plan my week', { logs: { runs: [], workouts: [] } });
    await askMany(athlete, 20);
    const first = (await athlete.get('/coach/messages')).body;
    expect(first.items).toHaveLength(40);
    expect((await athlete.get(`/coach/messages?cursor=${first.nextCursor}`)).body).toMatchObject({
      items: [
        { role: 'coach', plan: { startDate: '2026-06-17' } },
        { role: 'user', text: 'Plan my week', includesLogs: true },
      ],
      nextCursor: null,
    });
    expect((await (await server.signIn()).get('/coach/messages')).body.items).toEqual([]);
  });

  test('clearing it gives back no requests', async () => {
    const athlete = await server.signIn();
    await ask(athlete, 'Plan my week');
    await athlete.delete('/coach/messages');
    expect((await athlete.get('/coach/messages')).body.items).toEqual([]);
    expect((await allowanceOf(athlete)).remaining).toBe(29);
  });
});

describe('plan notes', () => {
  test('are saved once, listed newest first, private, and deleted', async () => {
    const [athlete, other] = [await server.signIn(), await server.signIn()];
    const { id, text, plan } = (await ask(athlete, 'Plan my week')).body;
    await Promise.all([1, 2].map(() => athlete.post('/plan-notes', { id, text, plan })));
    await athlete.post('/plan-notes', { id: randomUUID(), text: 'Keep easy runs easy' });
    expect((await athlete.get('/plan-notes')).body.items).toMatchObject([
      { text: 'Keep easy runs easy' },
      { id, plan },
    ]);

    expect((await other.get(`/plan-notes/${id}`)).status).toBe(404);
    await other.delete(`/plan-notes/${id}`);
    expect((await athlete.get(`/plan-notes/${id}`)).status).toBe(200);
    await athlete.delete(`/plan-notes/${id}`);
    expect((await athlete.get(`/plan-notes/${id}`)).status).toBe(404);
  });

  test('an adjustment is compared with the note that it names', async () => {
    const athlete = await server.signIn();
    const { id, text, plan } = (await ask(athlete, 'Plan my week: 5 days, dumbbells only')).body;
    await athlete.post('/plan-notes', { id, text, plan });
    await athlete.delete('/coach/messages');
    const { changes } = (await ask(athlete, 'make it 2 days', { planNoteId: id })).body;
    expect(changes.filter(({ kind }: Json) => kind === 'removed').length).toBeGreaterThanOrEqual(3);
  });
});

test('the export holds the coach’s records, and the purge removes them', async () => {
  const athlete = await server.signIn();
  const { id, text } = (await ask(athlete, 'Plan my week, 2 days')).body;
  await athlete.post('/plan-notes', { id, text });
  expect((await server.services.exportAccount(athlete.id)).records).toMatchObject({
    coachMessages: [{ role: 'coach' }, { role: 'user' }],
    coachMemory: { daysPerWeek: 2 },
    planNotes: [{ id }],
  });

  await server.services.purgeAccount(athlete.id);
  for (const table of ['coachExchanges', 'planNotes', 'coachStates'] as const) {
    expect(await server.db.selectFrom(table).selectAll().where('userId', '=', athlete.id).execute()).toEqual(
      [],
    );
  }
});

test('a plan note sent without an id is given one', async () => {
  const athlete = await server.signIn();
  const { body } = await athlete.post('/plan-notes', { text: 'Easy week' });
  expect((await athlete.get(`/plan-notes/${body.id}`)).body.text).toBe('Easy week');
});
