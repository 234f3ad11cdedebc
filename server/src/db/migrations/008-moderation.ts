import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('reporterId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('targetType', 'text', (column) => column.notNull())
    .addColumn('targetId', 'text', (column) => column.notNull())
    .addColumn('reason', 'text', (column) => column.notNull())
    .addColumn('details', 'text')
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('resolvedBy', 'text', (column) => column.references('users.id'))
    .addColumn('authorId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('author', 'text', (column) => column.notNull())
    .addColumn('text', 'text', (column) => column.notNull())
    .addColumn('mediaId', 'text', (column) => column.references('media.id').onDelete('set null'))
    .addColumn('mediaPass', 'text', (column) => column.notNull())
    .addColumn('isRepeat', 'integer', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema
    .createIndex('openReports')
    .on('reports')
    .columns(['createdAt', 'id'])
    .where(sql.ref('status'), '=', 'open')
    .execute();
  for (const column of ['targetId', 'reporterId', 'authorId', 'resolvedBy', 'mediaId']) {
    await db.schema.createIndex(`reports_${column}`).on('reports').column(column).execute();
  }
}
