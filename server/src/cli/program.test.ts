import { afterAll, expect, test } from 'vitest';
import { FROM_SOURCE, runCommand, startProcess } from '../../test/process';
import { createStorage } from '../../test/storage';

const { env, remove } = await createStorage();
afterAll(remove);

test('a moderator is made and unmade on a running server, which then stops cleanly', async () => {
  const server = await startProcess(env, { program: FROM_SOURCE });
  const athlete = await server.signIn('ada');
  const roleAfter = async (action: string) => {
    expect(await runCommand(['moderator', action, 'Ada@example.com'], env)).toMatchObject({
      code: 0,
    });
    return (await athlete.get('/me')).body.role;
  };
  expect(await roleAfter('add')).toBe('moderator');
  expect(await roleAfter('remove')).toBe('athlete');
  expect(await server.stop()).toBe(0);
  const live = await runCommand(['serve'], { ...env, SMTP_URL: 'smtp://127.0.0.1:1' });
  expect(live).toEqual({ code: 1, output: expect.stringContaining('can only be opened with --local') });
}, 180_000);

test('with no way to deliver codes, the server says so and does not start', async () => {
  expect(await runCommand(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringMatching(/^Set SMTP_URL.*$/),
  });
});
