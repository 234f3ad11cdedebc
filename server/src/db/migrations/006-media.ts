import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('media')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('ownerId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('format', 'text', (column) => column.notNull())
    .addColumn('width', 'integer', (column) => column.notNull())
    .addColumn('height', 'integer', (column) => column.notNull())
    .addColumn('blurhash', 'text', (column) => column.notNull())
    .addColumn('durationSec', 'integer')
    .addColumn('state', 'text', (column) => column.notNull())
    .addColumn('checkAt', 'bigint')
    .execute();
  await db.schema.createIndex('mediaByOwner').on('media').column('ownerId').execute();
  await db.schema
    .createIndex('mediaToCheck')
    .on('media')
    .column('checkAt')
    .where('checkAt', 'is not', null)
    .execute();
}
