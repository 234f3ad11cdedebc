import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('conversations')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('pairKey', 'text', (column) => column.unique())
    .addColumn('lastSeq', 'integer', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('conversationMembers')
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('conversationId', 'text', (column) =>
      column.notNull().references('conversations.id').onDelete('cascade'),
    )
    .addColumn('otherId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('readSeq', 'integer', (column) => column.notNull())
    .addColumn('listedAt', 'bigint')
    .addPrimaryKeyConstraint('conversationMembersKey', ['conversationId', 'userId'])
    .execute();
  await db.schema
    .createIndex('conversationsByMember')
    .on('conversationMembers')
    .columns(['userId', 'listedAt', 'conversationId'])
    .execute();

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('conversationId', 'text', (column) =>
      column.notNull().references('conversations.id').onDelete('cascade'),
    )
    .addColumn('seq', 'integer', (column) => column.notNull())
    .addColumn('senderId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('text', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addUniqueConstraint('messagesInOrder', ['conversationId', 'seq'])
    .execute();
}
