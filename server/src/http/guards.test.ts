import { once } from 'node:events';
import { get, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

describe('under --local', () => {
  const server = serverForTests();
  const credentials = { email: 'ada@example.com', code: '000000' };

  test.each(['x-forwarded-for', 'x-forwarded-host', 'forwarded', 'via', 'x-real-ip'])(
    'a request with %s is refused',
    async (header) => {
      const reply = await server.guest.post('/auth/verify', credentials, { [header]: '192.0.2.1' });
      expect(reply).toMatchObject({ status: 403, body: { error: { code: 'local_only' } } });
    },
  );

  test.each([
    ['club.example', 403],
    ['127.0.0.1.club.example', 403],
    ['localhost:3000', 200],
    ['[::1]:3000', 200],
  ])('a request that names the host %s gets %i', async (host, status) => {
    const [response] = await once(get(`${server.url}/health`, { headers: { host } }), 'response');
    expect(response.resume().statusCode).toBe(status);
  });

  test('a write from another origin is refused, and a read is not shared with it', async () => {
    for (const origin of ['https://elsewhere.example', 'null', 'http://127.0.0.1:1']) {
      expect((await server.guest.post('/auth/verify', credentials, { origin })).status).toBe(403);
    }
    expect((await server.guest.post('/auth/verify', credentials, { origin: server.url })).status).toBe(200);
    const read = await server.guest.get('/health', { origin: 'https://elsewhere.example' });
    expect(read.headers.get('access-control-allow-origin')).toBeNull();
  });

  test('the content policy names no other site, and plain http is left alone', async () => {
    const { headers } = await server.guest.get('/health');
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('content-security-policy')).not.toMatch(/https?:|upgrade-insecure/);
    expect(headers.get('strict-transport-security')).toBeNull();
  });

  test.each([
    ['broken JSON', 'application/json', '{"email":', 400],
    ['another format', 'application/xml', '<email/>', 400],
    ['no body', 'application/json', '', 400],
  ])('%s gets an error in the envelope', async (_name, type, body, status) => {
    const response = await fetch(`${server.url}/auth/request`, {
      method: 'POST',
      headers: { 'content-type': type },
      body,
    });
    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({
      error: { code: expect.any(String), message: expect.any(String) },
    });
  });

  test('a body that is too large is refused before it is sent', async () => {
    const headers = { 'content-type': 'application/json', 'content-length': 1_100_000 };
    const sending = request(`${server.url}/auth/request`, { method: 'POST', headers }).on('error', () => {});
    sending.flushHeaders();
    const [response] = await once(sending, 'response');
    expect([response.statusCode, await json(response)]).toMatchObject([
      413,
      { error: { code: 'too_large' } },
    ]);
  });

  test('an unknown and a malformed address get errors in the envelope', async () => {
    expect((await server.guest.get('/nothing')).body.error.code).toBe('not_found');
    expect((await server.guest.get('/app/%E0%A4%A')).body.error.code).toBe('invalid');
  });

  test('a content type on a request with no body is ignored', async () => {
    const athlete = await server.signIn();
    const reply = await athlete.post('/auth/sign-out', undefined, {
      'content-type': 'application/x-www-form-urlencoded',
    });
    expect(reply.status).toBe(204);
  });
});

describe.each([
  ['behind a trusted proxy', 'loopback', 400],
  ['with no trusted proxy', undefined, 429],
])('on the internet, %s', (_name, TRUST_PROXY, statusOfNextAddress) => {
  const server = serverForTests({
    local: false,
    env: { PUBLIC_URL: 'https://club.example', MAPBOX_TOKEN: 'pk.test', TRUST_PROXY },
  });

  test('guests are limited by an address that they cannot choose', async () => {
    const call = (addresses: string) =>
      server.guest.post('/auth/verify', {}, { 'x-forwarded-for': addresses });
    for (let count = 1; count <= 60; count++) {
      expect((await call(`192.0.2.${count}, 2001:db8::${count}`)).status).toBe(400);
    }
    const refused = await call('2001:db8:0:0:1:2:3:4');
    expect(refused).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await call('2001:db8:0:1::1')).status).toBe(statusOfNextAddress);
  });

  test('the public origin may write, the map may load and https is kept to', async () => {
    const athlete = await server.signIn();
    const { status, headers } = await athlete.patch('/me', {}, { origin: 'https://club.example' });
    expect(status).toBe(200);
    expect(headers.get('content-security-policy')).toContain('https://api.mapbox.com');
    expect(headers.get('strict-transport-security')).toContain('max-age');
    expect((await server.guest.get('/app/config.json')).body).toEqual({
      mapboxToken: 'pk.test',
      local: false,
    });
  });
});
