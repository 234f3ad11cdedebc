import { randomUUID } from 'node:crypto';
import type { NewReport, Report } from '@athlete/core/api/moderation';
import type { SelectQueryBuilder } from 'kysely';
import { inBatches } from '../db/batches';
import { toInstant } from '../db/instants';
import type { Db, Tables } from '../db/tables';
import type { ReportsTable } from '../db/tables/moderation';
import { transaction } from '../db/transaction';
import { invalid } from '../http/errors';
import { actAs, lockRecords } from '../people/persons';
import type { Services } from '../services';
import { setHidden, snapshotOf, type Target } from './targets';

const REPORTS_TO_HIDE = 3;

export function toReport(row: ReportsTable): Report {
  const { id, reporterId, targetType, targetId, reason, details, status, resolvedBy } = row;
  return {
    id,
    reporterId,
    targetType,
    targetId,
    reason,
    details,
    status,
    resolvedBy,
    createdAt: toInstant(row.createdAt),
  };
}

function reportsOf(
  db: Db,
  { targetType, targetId }: Target,
): SelectQueryBuilder<Tables, 'reports', ReportsTable> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('targetId', '=', targetId)
    .where('targetType', '=', targetType);
}

async function hideIfWidelyReported(trx: Db, target: Target): Promise<void> {
  const counted = await reportsOf(trx, target)
    .where('status', '=', 'open')
    .where('isRepeat', '=', 0)
    .limit(REPORTS_TO_HIDE)
    .execute();
  if (counted.length === REPORTS_TO_HIDE) await setHidden(trx, target, true);
}

/** Reporting a thing again gives the earlier report, unless that was closed and there is something new to judge. */
export function fileReport({ db, now }: Services, reporterId: string, report: NewReport): Promise<Report> {
  return transaction(db, async (trx) => {
    await actAs(trx, reporterId, report.targetId);
    const earlier = await reportsOf(trx, report)
      .where('reporterId', '=', reporterId)
      .orderBy('createdAt', 'desc')
      .execute();
    const stillOpen = earlier.find(({ status }) => status === 'open');
    if (stillOpen) return toReport(stillOpen);

    const { author, text, mediaId } = await snapshotOf(trx, reporterId, report);
    if (author.id === reporterId) throw invalid('targetId', 'You cannot report yourself or what you wrote.');
    // An athlete can always have done something new; a post or comment only if its text changed.
    const judged = report.targetType !== 'user' && earlier.find((closed) => closed.text === text);
    if (judged) return toReport({ ...judged, resolvedBy: null });

    const row: ReportsTable = {
      ...report,
      id: randomUUID(),
      reporterId,
      details: report.details || null,
      status: 'open',
      resolvedBy: null,
      authorId: author.id,
      author: JSON.stringify(author),
      text,
      mediaId,
      mediaPass: randomUUID(),
      isRepeat: earlier.length > 0 ? 1 : 0,
      createdAt: now(),
    };
    await trx.insertInto('reports').values(row).execute();
    await hideIfWidelyReported(trx, report);
    return toReport(row);
  });
}

export async function purgeReports(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('reports').where('authorId', '=', userId).execute();
  await db.updateTable('reports').set({ resolvedBy: null }).where('resolvedBy', '=', userId).execute();
  await inBatches(
    db,
    (trx) =>
      trx.selectFrom('reports').select(['id', 'targetType', 'targetId']).where('reporterId', '=', userId),
    async (trx, report) => {
      await lockRecords(trx, report.targetId);
      const removed = await trx
        .deleteFrom('reports')
        .where('id', '=', report.id)
        .returning('status')
        .executeTakeFirst();
      if (removed?.status !== 'open') return;
      // With its last open report gone, no moderator would ever be shown it to restore it.
      const stillOpen = await reportsOf(trx, report).where('status', '=', 'open').limit(1).execute();
      if (stillOpen.length === 0) await setHidden(trx, report, false);
    },
  );
}
