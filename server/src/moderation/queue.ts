import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { Media } from '@athlete/core/api/media';
import type { ModerationAction, QueuedReport } from '@athlete/core/api/moderation';
import type { Person } from '@athlete/core/api/people';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';
import type { ReportsTable } from '../db/tables/moderation';
import { transaction } from '../db/transaction';
import { conflict, invalid, notFound } from '../http/errors';
import { decodeCursor, numberAndId, toPage } from '../http/paging';
import { MEDIA_COLUMNS, toMedia, type MediaRow } from '../media/addresses';
import { actAs, PERSON_COLUMNS, toPerson, type PersonRow } from '../people/persons';
import { toReport } from './reports';
import { setHidden } from './targets';

type QueueRow = ReportsTable &
  PersonRow &
  Nullable<MediaRow> &
  Pick<QueuedReport, 'targetStatus' | 'openReports'>;

const targetStatus = sql<QueuedReport['targetStatus']>`coalesce(case reports."targetType"
  when 'post' then (select status from posts where id = reports."targetId")
  when 'comment' then (select status from comments where id = reports."targetId")
  else (select status from users where id = reports."targetId") end, 'deleted')`;

const openReports = sql<number>`(select count(*) from reports as other where other.status = 'open'
  and other."targetId" = reports."targetId" and other."targetType" = reports."targetType")`;

function queuedReports(db: Db): SelectQueryBuilder<Tables, 'reports', QueueRow> {
  return db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .leftJoin('media', 'media.id', 'reports.mediaId')
    .selectAll('reports')
    .select([
      ...PERSON_COLUMNS,
      ...MEDIA_COLUMNS,
      targetStatus.as('targetStatus'),
      openReports.as('openReports'),
    ]);
}

function evidenceOf(row: QueueRow): Media | null {
  if (!row.mediaId) return null;
  const media = toMedia(row.mediaId, row as MediaRow);
  const pass = `?pass=${row.mediaPass}`;
  return { ...media, mediaUrl: media.mediaUrl + pass, thumbUrl: media.thumbUrl + pass };
}

function toQueuedReport(row: QueueRow): QueuedReport {
  return {
    ...toReport(row),
    reporter: toPerson(row.reporterId, row),
    content: { author: JSON.parse(row.author) as Person, text: row.text, media: evidenceOf(row) },
    targetStatus: row.targetStatus,
    openReports: row.openReports,
  };
}

/** Open reports, the longest waiting first. */
export async function listOpenReports(db: Db, cursor?: string): Promise<Page<QueuedReport>> {
  const [time, id] = decodeCursor(cursor, numberAndId) ?? [0, ''];
  const rows = await queuedReports(db)
    .where('reports.status', '=', sql.lit('open'))
    .where((eb) => eb(eb.refTuple('reports.createdAt', 'reports.id'), '>', eb.tuple(time, id)))
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, (row) => [row.createdAt, row.id], toQueuedReport);
}

export async function readReport(db: Db, id: string): Promise<QueuedReport> {
  const row = await queuedReports(db).where('reports.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('report');
  return toQueuedReport(row);
}

/** One decision closes every open report of the same thing. */
export function resolveReport(
  db: Db,
  moderatorId: string,
  id: string,
  action: ModerationAction,
): Promise<QueuedReport> {
  return transaction(db, async (trx) => {
    const report = await readReport(trx, id);
    const { targetType, targetId, content } = report;
    if (action === 'hide' && targetType === 'user')
      throw invalid('action', 'An athlete can be suspended, not hidden.');
    await actAs(trx, moderatorId, targetId, content.author.id);
    if ((await readReport(trx, id)).status !== 'open')
      throw conflict('This report was already resolved.', 'already_resolved');

    await trx
      .updateTable('reports')
      .set({ status: action === 'dismiss' ? 'dismissed' : 'actioned', resolvedBy: moderatorId })
      .where('targetId', '=', targetId)
      .where('targetType', '=', targetType)
      .where('status', '=', 'open')
      .execute();
    await setHidden(trx, report, action !== 'dismiss');
    if (action === 'suspend') {
      await trx
        .updateTable('users')
        .set({ status: 'suspended' })
        .where('id', '=', content.author.id)
        .where('status', '=', 'active')
        .execute();
    }
    return readReport(trx, id);
  });
}
