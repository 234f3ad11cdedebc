import { sql, type Kysely } from 'kysely';
import { bytewiseText } from '../engine';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('handle', 'text')
    .addColumn('handleKey', bytewiseText(db), (column) => column.unique())
    .addColumn('displayName', 'text')
    .addColumn('avatarUrl', 'text')
    .addColumn('sport', 'text')
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('athlete'))
    .addColumn('status', 'text', (column) => column.notNull().defaultTo('active'))
    .addColumn('units', 'text', (column) => column.notNull().defaultTo('km'))
    .addColumn('weightUnit', 'text', (column) => column.notNull().defaultTo('kg'))
    .addColumn('hideRouteEnds', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('timeZone', 'text', (column) => column.notNull().defaultTo('UTC'))
    .addColumn('followerCount', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('followingCount', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('postCount', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('isSample', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addColumn('deletedAt', 'bigint')
    .addColumn('purgedAt', 'bigint')
    .execute();
  await db.schema
    .createIndex('usersAwaitingPurge')
    .on('users')
    .column('deletedAt')
    .where('deletedAt', 'is not', null)
    .where(sql.ref('purgedAt'), 'is', null)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('email', 'text', (column) => column.primaryKey())
    .addColumn('codeHash', 'text', (column) => column.notNull())
    .addColumn('tries', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
}
