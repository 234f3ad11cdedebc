import type { CoachAllowance, CoachMessage, CoachReply, CoachRequest } from '@athlete/core/api/coach';
import type { CoachMemory } from '@athlete/core/api/coachPlan';
import type { Page } from '@athlete/core/api/envelope';
import { bodyOf, http } from './client';

/** Longer than the server waits for a model, so that its own account of an outage arrives first. */
const REPLY_TIMEOUT_MS = 45_000;

export const coachApi = {
  ask: (request: CoachRequest): Promise<CoachReply> =>
    bodyOf(http.post('/coach', request, { timeout: REPLY_TIMEOUT_MS })),
  messages: (cursor?: string): Promise<Page<CoachMessage>> =>
    bodyOf(http.get('/coach/messages', { params: { cursor } })),
  clearMessages: (): Promise<void> => bodyOf(http.delete('/coach/messages')),
  allowance: (): Promise<CoachAllowance> => bodyOf(http.get('/coach/allowance')),
  memory: (): Promise<CoachMemory> => bodyOf(http.get('/coach/memory')),
  replaceMemory: (memory: CoachMemory): Promise<CoachMemory> => bodyOf(http.put('/coach/memory', memory)),
};
