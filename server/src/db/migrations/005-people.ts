import type { Kysely } from 'kysely';

async function createPairs(db: Kysely<unknown>, table: string, from: string, to: string): Promise<void> {
  await db.schema
    .createTable(table)
    .addColumn(from, 'text', (column) => column.notNull().references('users.id'))
    .addColumn(to, 'text', (column) => column.notNull().references('users.id'))
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint(`${table}Pair`, [from, to] as never[])
    .execute();
  await db.schema.createIndex(`${table}Reversed`).on(table).columns([to, from]).execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createPairs(db, 'follows', 'followerId', 'followeeId');
  await createPairs(db, 'blocks', 'blockerId', 'blockedId');
}
