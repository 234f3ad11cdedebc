import { progressQuery, progressSchema, type Progress } from '@athlete/core/api/progress';
import { localDateOf, weekIndexOf, type LocalDate } from '@athlete/core/calendar';
import { rangeStart, summarizeProgress } from '@athlete/core/progress/summary';
import { TZDate } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import { athleteOf } from '../http/access';
import type { Routes } from '../http/routes';
import { readHistory } from './progressQueries';
import { currentRevision } from './revisions';

const CACHE_BYTES = 16 * 1024 * 1024;

export const progressRoutes: Routes = (app, { db, now }) => {
  // A reply serves until the athlete's revision moves, which every process sees in the database.
  const replies = new LRUCache<string, { rev: number; json: Buffer }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ json }) => json.length + 256,
  });

  async function todayFor(userId: string): Promise<LocalDate> {
    const { timeZone } = await db
      .selectFrom('users')
      .select('timeZone')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return localDateOf(new TZDate(now(), timeZone));
  }

  app.get(
    '/progress',
    {
      config: { access: 'athlete' },
      schema: { querystring: progressQuery, response: { 200: progressSchema } },
    },
    async (request, reply) => {
      const userId = athleteOf(request).id;
      const { weeks, today = await todayFor(userId) } = request.query;
      const key = `${userId} ${weeks} ${weekIndexOf(today)}`;
      // Read before the entries, so that a save in between leaves the kept reply out of use.
      const rev = await currentRevision(db, userId);
      let kept = replies.get(key);
      if (kept?.rev !== rev) {
        const history = await readHistory(db, userId, rangeStart(weeks, today));
        kept = { rev, json: Buffer.from(JSON.stringify(summarizeProgress(history, weeks, today))) };
        replies.set(key, kept);
      }
      // Fastify sends a Buffer as it is, though its types know only the schema.
      return reply.type('application/json; charset=utf-8').send(kept.json as unknown as Progress);
    },
  );
};
