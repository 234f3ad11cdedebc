import { progressQuery, progressSchema } from '@athlete/core/api/progress';
import { localDateOf, weekIndexOf, type LocalDate } from '@athlete/core/calendar';
import { TZDate } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import { athleteOf } from '../http/access';
import { sendJson, type Routes } from '../http/routes';
import {
  readPeriods,
  updatePeriods,
  writeProgress,
  type KeptPeriod,
  type ProgressRequest,
} from './progressPeriods';
import { isRewound } from './queries';
import { currentRevision } from './revisions';

const CACHE_BYTES = 32 * 1024 * 1024;

interface KeptReply {
  rev: number;
  readAt: number;
  periods: KeptPeriod[];
  json: Buffer;
}

export const progressRoutes: Routes = (app, { db, now }) => {
  // A reply serves until the athlete's revision moves, which every process sees in the database.
  const replies = new LRUCache<string, KeptReply>({
    maxSize: CACHE_BYTES,
    // As measured, a reply and its periods take up to four times the reply's length.
    sizeCalculation: ({ json }) => 4 * json.length,
  });

  async function periodsAt(rev: number, request: ProgressRequest, kept?: KeptReply): Promise<KeptPeriod[]> {
    const { userId } = request;
    if (kept && !(await isRewound(db, userId, kept.rev, kept.readAt))) {
      const periods = await updatePeriods(db, request, kept.periods, kept.rev);
      // An entry that moved meanwhile could be in two periods.
      if (rev === (await currentRevision(db, userId))) return periods;
    }
    return readPeriods(db, request);
  }

  async function progressJson(request: ProgressRequest): Promise<Buffer> {
    const key = `${request.userId} ${request.weeks} ${weekIndexOf(request.today)}`;
    const kept = replies.get(key);
    // Read before the entries, so that a save in between is caught up with next time.
    const rev = await currentRevision(db, request.userId);
    if (kept?.rev === rev) return kept.json;
    const periods = await periodsAt(rev, request, kept);
    const json = await writeProgress(db, request, periods);
    replies.set(key, { rev, readAt: now(), periods, json });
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
      return sendJson(reply, await progressJson({ userId, weeks, today }));
    },
  );
};
