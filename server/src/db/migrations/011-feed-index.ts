import { sql, type Kysely } from 'kysely';

/** For Following, which asks what each of hundreds of athletes posted in one week. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create index "postsByWeek" on posts (("createdAt" / 604800000), "authorId", "createdAt", id)
    where status = 'published'`.execute(db);
}
