import { randomUUID } from 'node:crypto';
import type { CoachReply, CoachRequest, ReplyContent } from '@athlete/core/api/coach';
import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { toInstant } from '../db/instants';
import type { CoachExchangesTable as Exchange } from '../db/tables/coach';
import { unavailable } from '../http/errors';
import type { Services } from '../services';
import { requireAllowance, toAllowance, type Usage } from './allowance';
import type { Brain } from './brain';
import { findExchange, latestPlan, recentTurns, replyOf, type Turn } from './exchanges';
import { screenMessage } from './guard/screenMessage';
import { ModelUnavailableError } from './model/errors';
import { findPlanNote } from './planNotes';
import type { BrainRequest } from './request';
import { readState, withState, writeState } from './state';

const RECENT_EXCHANGES = 6;

function toReply(exchange: Exchange, usage: Usage): CoachReply {
  return {
    id: exchange.replyId,
    ...replyOf(exchange),
    createdAt: toInstant(exchange.createdAt),
    ...toAllowance(usage),
  };
}

/** Oldest first. What the guard stopped never reaches a model, even as history. */
function answeredTurns(recent: readonly Turn[]): BrainRequest['turns'] {
  return recent
    .filter(({ kind }) => kind === 'answer')
    .reverse()
    .flatMap(({ text, replyText }) => [
      { role: 'user' as const, text },
      { role: 'coach' as const, text: replyText },
    ]);
}

/** Stores the exchange and counts it in one step, so a request that gets no reply costs nothing. */
function record(
  services: Services,
  userId: string,
  request: CoachRequest,
  reply: ReplyContent & { memory?: CoachMemory },
): Promise<CoachReply> {
  return withState(services, userId, async (trx, state) => {
    const stored = await findExchange(trx, userId, request.id);
    if (stored) return toReply(stored, state.usage);

    const isFree = reply.kind === 'urgent';
    if (!isFree) requireAllowance(state.usage, services.now());
    const usage = { ...state.usage, used: state.usage.used + (isFree ? 0 : 1) };
    const exchange: Exchange = {
      userId,
      id: request.id,
      position: state.exchangeCount + 1,
      text: request.text,
      includesLogs: request.logs ? 1 : 0,
      replyId: randomUUID(),
      replyText: reply.text,
      kind: reply.kind,
      source: reply.source,
      plan: reply.plan ? JSON.stringify(reply.plan) : null,
      changes: reply.changes ? JSON.stringify(reply.changes) : null,
      createdAt: services.now(),
    };
    await trx.insertInto('coachExchanges').values(exchange).execute();
    await writeState(trx, userId, {
      ...state,
      usage,
      exchangeCount: exchange.position,
      memory: reply.memory ?? state.memory,
    });
    return toReply(exchange, usage);
  });
}

export async function askCoach(
  services: Services,
  brain: Brain,
  userId: string,
  request: CoachRequest,
): Promise<CoachReply> {
  const { db, now } = services;
  const { usage, memory, units, weightUnit } = await readState(db, userId, now());
  const stored = await findExchange(db, userId, request.id);
  if (stored) return toReply(stored, usage);

  const recent = await recentTurns(db, userId, RECENT_EXCHANGES);
  const afterRefusal = recent[0] !== undefined && recent[0].kind !== 'answer';
  const standing = screenMessage(request.text, { afterRefusal });
  if (standing) return record(services, userId, request, { ...standing, source: 'built-in' });

  requireAllowance(usage, now());
  const { id, planNoteId, ...asked } = request;
  const note = planNoteId ? await findPlanNote(db, userId, planNoteId) : undefined;
  const plan = note?.plan ?? (await latestPlan(db, userId));
  const answer = await brain({
    ...asked,
    units,
    weightUnit,
    memory,
    plan,
    turns: answeredTurns(recent),
  }).catch((error: unknown) => {
    if (!(error instanceof ModelUnavailableError)) throw error;
    throw unavailable('The coach did not answer. This cost you no request, so try again.', error);
  });
  return record(services, userId, request, { kind: 'answer', ...answer });
}
