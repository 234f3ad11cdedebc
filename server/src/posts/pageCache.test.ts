import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { transaction } from '../db/transaction';
import { createPageCache } from './pageCache';

const server = serverForTests();

test('a page read while a write was open is not reused after the commit', async () => {
  const { db } = server;
  const { id } = await server.signIn();
  const cached = createPageCache(db);
  const read = async () => String((await db.selectFrom('users').select('sport').executeTakeFirst())?.sport);
  const sport = async () => String(await cached('key', read));

  expect(await sport()).toBe('null');
  await transaction(db, async (trx) => {
    await trx.updateTable('users').set({ sport: 'Judo' }).where('id', '=', id).execute();
    expect(await sport()).toBe('null');
  });
  expect(await sport()).toBe('Judo');
});
