import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('coachStates')
    .addColumn('userId', 'text', (column) => column.primaryKey().references('users.id'))
    .addColumn('used', 'integer', (column) => column.notNull())
    .addColumn('resetsAt', 'bigint', (column) => column.notNull())
    .addColumn('exchangeCount', 'integer', (column) => column.notNull())
    .addColumn('memory', 'text', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('coachExchanges')
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('position', 'integer', (column) => column.notNull())
    .addColumn('text', 'text', (column) => column.notNull())
    .addColumn('includesLogs', 'integer', (column) => column.notNull())
    .addColumn('replyId', 'text', (column) => column.notNull())
    .addColumn('replyText', 'text', (column) => column.notNull())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('source', 'text', (column) => column.notNull())
    .addColumn('plan', 'text')
    .addColumn('changes', 'text')
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('coachExchangesKey', ['userId', 'id'])
    .addUniqueConstraint('coachExchangesInOrder', ['userId', 'position'])
    .execute();

  await db.schema
    .createTable('planNotes')
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('position', 'integer', (column) => column.notNull())
    .addColumn('text', 'text', (column) => column.notNull())
    .addColumn('plan', 'text')
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('planNotesKey', ['userId', 'id'])
    .addUniqueConstraint('planNotesInOrder', ['userId', 'position'])
    .execute();
}
