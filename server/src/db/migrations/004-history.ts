import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('imports')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('fileName', 'text', (column) => column.notNull())
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('progress', 'double precision', (column) => column.notNull().defaultTo(0))
    .addColumn('workouts', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('sets', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('runs', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addColumn('seenAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('importsByUser').on('imports').columns(['userId', 'createdAt']).execute();
  await db.schema
    .createIndex('importsOneAtATime')
    .unique()
    .on('imports')
    .column('userId')
    .where(sql.ref('status'), '=', 'running')
    .execute();
}
