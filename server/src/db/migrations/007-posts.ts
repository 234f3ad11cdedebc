import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('authorId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('mediaId', 'text', (column) => column.references('media.id').onDelete('set null'))
    .addColumn('caption', 'text', (column) => column.notNull())
    .addColumn('likeCount', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('commentCount', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema
    .createIndex('postsByTime')
    .on('posts')
    .columns(['createdAt', 'id'])
    .where(sql.ref('status'), '=', 'published')
    .execute();
  await db.schema
    .createIndex('postsByAuthor')
    .on('posts')
    .columns(['authorId', 'status', 'createdAt', 'id'])
    .execute();
  await db.schema.createIndex('postsByMedia').on('posts').column('mediaId').execute();

  await db.schema
    .createTable('likes')
    .addColumn('postId', 'text', (column) => column.notNull().references('posts.id').onDelete('cascade'))
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('likesPair', ['userId', 'postId'])
    .execute();
  await db.schema.createIndex('likesByPost').on('likes').column('postId').execute();

  await db.schema
    .createTable('comments')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('postId', 'text', (column) => column.notNull().references('posts.id').onDelete('cascade'))
    .addColumn('authorId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('text', 'text', (column) => column.notNull())
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema
    .createIndex('commentsByPost')
    .on('comments')
    .columns(['postId', 'createdAt', 'id'])
    .execute();
  await db.schema.createIndex('commentsByAuthor').on('comments').column('authorId').execute();
}
