import { sql, type Kysely } from 'kysely';

/** For Following, which asks what each of hundreds of athletes posted in one span of two days. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create index "postsBySpan" on posts (("createdAt" / 172800000), "authorId", "createdAt", id)
    where status = 'published'`.execute(db);
}
