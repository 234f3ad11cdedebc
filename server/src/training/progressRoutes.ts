import { progressQuery, progressSchema, type ProgressRange } from '@athlete/core/api/progress';
import { localDateOf, weekIndexOf, type LocalDate } from '@athlete/core/calendar';
import { rangeStart, summarizeProgress } from '@athlete/core/progress/summary';
import { TZDate } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import { athleteOf } from '../http/access';
import { sendJson, type Routes } from '../http/routes';
import { readEarlierDates, readEntries, type KnownEntries } from './progressQueries';
import { isRewound } from './queries';
import { currentRevision } from './revisions';

const CACHE_CHARACTERS = 20_000_000;

export const progressRoutes: Routes = (app, { db, now }) => {
  // A reply serves until the athlete's revision moves, which every process sees in the database.
  const replies = new LRUCache<string, { entries: KnownEntries; readAt: number; json: Buffer }>({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: ({ entries, json }) => entries.characters + json.length + 256,
  });

  async function progressJson(userId: string, weeks: ProgressRange, today: LocalDate): Promise<Buffer> {
    const key = `${userId} ${weeks} ${weekIndexOf(today)}`;
    const kept = replies.get(key);
    const rev = await currentRevision(db, userId);
    if (kept?.entries.rev === rev) return kept.json;

    const range = { userId, from: rangeStart(weeks, today) };
    const canCatchUp = kept && !(await isRewound(db, userId, kept.entries.rev, kept.readAt));
    const entries = await readEntries(db, range, rev, canCatchUp ? kept.entries : undefined);
    const history = { ...entries, earlierDates: await readEarlierDates(db, range) };
    const json = Buffer.from(JSON.stringify(summarizeProgress(history, weeks, today)));
    replies.set(key, { entries, readAt: now(), json });
    return json;
  }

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
      return sendJson(reply, await progressJson(userId, weeks, today));
    },
  );
};
