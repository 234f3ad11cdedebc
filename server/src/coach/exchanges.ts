import type { CoachMessage, ReplyContent } from '@athlete/core/api/coach';
import type { Plan, PlanChange } from '@athlete/core/api/coachPlan';
import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { toInstant } from '../db/instants';
import type { Db } from '../db/tables';
import type { CoachExchangesTable as Exchange } from '../db/tables/coach';
import { decodeCursor, toPage } from '../http/paging';

export const positionCursor = z.tuple([z.int32()]);

export function parsePlan(json: string | null | undefined): Plan | undefined {
  return json ? (JSON.parse(json) as Plan) : undefined;
}

export function replyOf({ kind, replyText, source, plan, changes }: Exchange): ReplyContent {
  return {
    kind,
    text: replyText,
    source,
    plan: parsePlan(plan),
    changes: changes ? (JSON.parse(changes) as PlanChange[]) : undefined,
  };
}

/** The reply, then the request: newest first, like the thread. */
function messagesOf(exchange: Exchange): CoachMessage[] {
  const shared = {
    userId: exchange.userId,
    includesLogs: exchange.includesLogs === 1,
    createdAt: toInstant(exchange.createdAt),
  };
  return [
    { id: exchange.replyId, role: 'coach', ...replyOf(exchange), ...shared },
    { id: exchange.id, role: 'user', text: exchange.text, ...shared },
  ];
}

function newestFirst(
  db: Db,
  userId: string,
): SelectQueryBuilder<{ coachExchanges: Exchange }, 'coachExchanges', object> {
  return db.selectFrom('coachExchanges').where('userId', '=', userId).orderBy('position', 'desc');
}

export function findExchange(db: Db, userId: string, id: string): Promise<Exchange | undefined> {
  return newestFirst(db, userId).selectAll().where('id', '=', id).executeTakeFirst();
}

export type Turn = Pick<Exchange, 'text' | 'replyText' | 'kind'>;

export function recentTurns(db: Db, userId: string, count: number): Promise<Turn[]> {
  return newestFirst(db, userId).select(['text', 'replyText', 'kind']).limit(count).execute();
}

export async function latestPlan(db: Db, userId: string): Promise<Plan | undefined> {
  const row = await newestFirst(db, userId)
    .select('plan')
    .where('plan', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return parsePlan(row?.plan);
}

/** A page holds whole exchanges, so a reply is never parted from its request. */
export async function listMessages(db: Db, userId: string, cursor?: string): Promise<Page<CoachMessage>> {
  const [before] = decodeCursor(cursor, positionCursor) ?? [];
  const query = newestFirst(db, userId)
    .selectAll()
    .limit(PAGE_SIZE + 1);
  const rows = await (before === undefined ? query : query.where('position', '<', before)).execute();
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (row) => [row.position], messagesOf);
  return { items: items.flat(), nextCursor };
}

export async function allMessages(db: Db, userId: string): Promise<CoachMessage[]> {
  return (await newestFirst(db, userId).selectAll().execute()).flatMap(messagesOf);
}

export async function clearThread(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('coachExchanges').where('userId', '=', userId).execute();
}
