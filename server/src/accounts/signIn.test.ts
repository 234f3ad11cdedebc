import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createClient } from '../../test/client';
import { freePort } from '../../test/freePort';
import { startMailbox } from '../../test/mailbox';
import { serverForTests, startServer, type TestServer } from '../../test/server';

const MINUTE = 60_000;
let mailbox = await startMailbox(await freePort());
afterAll(() => mailbox.close());

describe('with real codes', () => {
  const server = serverForTests({
    local: false,
    env: { SMTP_URL: mailbox.url, MAIL_FROM: 'Club <club@example.com>', TRUST_PROXY: 'loopback' },
  });
  let visitors = 0;
  let email: string;
  let from: Record<string, string>;
  beforeEach(() => {
    email = `visitor${++visitors}@example.com`;
    from = { 'x-forwarded-for': `192.0.2.${visitors}` };
  });

  const request = (to = email, on: TestServer = server) =>
    on.guest.post('/auth/request', { email: to }, from);
  const verify = (code: string, on: TestServer = server) =>
    on.guest.post('/auth/verify', { email, code }, from);
  async function newCode() {
    expect((await request()).status).toBe(204);
    return mailbox.lastCodeFor(email);
  }
  const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

  test('a mailed code signs in once, however the e-mail and code were typed', async () => {
    await request(`  ${email.toUpperCase()} `);
    const code = mailbox.lastCodeFor(email);
    expect(mailbox.mails.at(-1)?.raw).toContain('From: Club <club@example.com>');

    const first = await verify(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect(first.body.isNew).toBe(true);
    const me = await createClient(server.url, first.body.token).get('/me');
    expect(me.body).toMatchObject({ email, handle: null, hideRouteEnds: true });
    expect((await verify(code)).body.error).toMatchObject({ code: 'wrong_code', field: 'code' });

    const second = await verify(await newCode());
    expect(second.body.isNew).toBe(false);
    expect((await createClient(server.url, second.body.token).get('/me')).body.id).toBe(me.body.id);
  });

  test('a code lasts ten minutes', async () => {
    let code = await newCode();
    server.clock.advance(10 * MINUTE - 1);
    expect((await verify(code)).status).toBe(200);
    code = await newCode();
    server.clock.advance(10 * MINUTE);
    expect((await verify(code)).status).toBe(400);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries sent at once, the right code gets %i', async (tries, status) => {
    const code = await newCode();
    const wrong = await Promise.all(Array.from({ length: tries }, () => verify(otherThan(code))));
    expect(wrong.map((reply) => reply.status)).toEqual(Array(tries).fill(400));
    expect((await verify(code)).status).toBe(status);
  });

  test('one code sent twice at once signs in once', async () => {
    const code = await newCode();
    const replies = await Promise.all([verify(code), verify(code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('replies are the same for an e-mail with an account and one without', async () => {
    const known = (await server.signIn()).email;
    const repliesFor = async (address: string) => [
      (await server.guest.post('/auth/verify', { email: address, code: '000000' }, from)).body,
      (await request(address)).status,
    ];
    expect(await repliesFor(known)).toEqual(await repliesFor(email));
  });

  test('codes and their limit per e-mail are shared with a second server', async () => {
    const other = await startServer({ local: false, beside: server });
    try {
      other.clock.set(new Date(server.clock.now()).toISOString());
      expect((await verify(await newCode(), other)).status).toBe(200);
      for (let count = 0; count < 4; count++) expect((await request(email, other)).status).toBe(204);
    } finally {
      await other.close();
    }
    const refused = await request();
    expect(refused.body.error.message).toBe('Too many codes were requested. Try again in 15 minutes.');
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '900']);
    server.clock.advance(15 * MINUTE);
    expect((await request()).status).toBe(204);
  });

  test('one address may ask for sixty codes an hour', async () => {
    const replies = await Promise.all(
      Array.from({ length: 61 }, (_, index) => request(`crowd${index}@example.com`)),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('no code or token is stored or logged', async () => {
    const code = await newCode();
    const stored = await server.db.selectFrom('signInCodes').selectAll().execute();
    const { token } = (await verify(code)).body;
    await server.guest.get(`/ws?token=${token}`);
    const kept = JSON.stringify([stored, await server.db.selectFrom('sessions').selectAll().execute()]);
    for (const text of [kept, server.logLines.join()]) {
      expect(text).not.toContain(token);
      expect(text).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
    }
  });

  test('a mail server that is down gives a clear error, and sign-in works once it is back', async () => {
    await mailbox.close();
    expect(await request()).toMatchObject({
      status: 503,
      body: { error: { message: expect.stringMatching(/could not be sent/) } },
    });
    mailbox = await startMailbox(mailbox.port);
    expect((await verify(await newCode())).status).toBe(200);
  });
});

describe('under --local', () => {
  const server = serverForTests();
  const signIn = async (email: string) =>
    createClient(server.url, (await server.guest.post('/auth/verify', { email, code: '000000' })).body.token);

  test('000000 signs each e-mail in to its own account, and no other code does', async () => {
    const [ada, ben] = [await signIn('ada@example.com'), await signIn('ben@example.com')];
    expect((await ada.get('/me')).body.email).toBe('ada@example.com');
    expect((await ben.get('/me')).body.email).toBe('ben@example.com');
    expect(
      (await server.guest.post('/auth/verify', { email: 'ada@example.com', code: '123456' })).status,
    ).toBe(400);
  });

  test('signing out ends that token alone, and it does not stand in the way of signing in', async () => {
    const [phone, tablet] = [await signIn('cat@example.com'), await signIn('cat@example.com')];
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
    expect((await phone.post('/auth/verify', { email: 'cat@example.com', code: '000000' })).status).toBe(200);
  });
});
