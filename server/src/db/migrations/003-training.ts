import type { Kysely } from 'kysely';
import { binary } from '../engine';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('trainingRevisions')
    .addColumn('userId', 'text', (column) => column.primaryKey().references('users.id'))
    .addColumn('rev', 'bigint', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('trainingEntries')
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('rev', 'bigint', (column) => column.notNull())
    .addColumn('changedAt', 'bigint', (column) => column.notNull())
    .addColumn('date', 'text')
    .addColumn('importId', 'text')
    .addColumn('origin', 'text')
    .addColumn('record', 'text')
    .addPrimaryKeyConstraint('trainingEntriesKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('trainingEntriesByRev')
    .on('trainingEntries')
    .columns(['userId', 'rev'])
    .execute();
  await db.schema
    .createIndex('trainingEntriesByDate')
    .on('trainingEntries')
    .columns(['userId', 'kind', 'date', 'id'])
    .execute();
  await db.schema
    .createIndex('trainingEntriesByImport')
    .on('trainingEntries')
    .column('importId')
    .where('importId', 'is not', null)
    .execute();

  await db.schema
    .createTable('runRoutes')
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('runId', 'text', (column) => column.notNull())
    .addColumn('deletedAt', 'bigint')
    .addColumn('fixes', binary(db), (column) => column.notNull())
    .addPrimaryKeyConstraint('runRoutesKey', ['userId', 'runId'])
    .execute();
  await db.schema
    .createIndex('runRoutesDeleted')
    .on('runRoutes')
    .column('deletedAt')
    .where('deletedAt', 'is not', null)
    .execute();
}
