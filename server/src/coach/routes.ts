import {
  coachAllowanceSchema,
  coachMessageSchema,
  coachReplySchema,
  coachRequestSchema,
} from '@athlete/core/api/coach';
import { coachMemorySchema } from '@athlete/core/api/coachPlan';
import { cursorQuery, noContent, pageOf } from '@athlete/core/api/envelope';
import { athleteOf } from '../http/access';
import type { Routes } from '../http/routes';
import { createQueues } from '../queues';
import { toAllowance } from './allowance';
import { createBrain } from './brain';
import { askCoach } from './conversation';
import { clearThread, listMessages } from './exchanges';
import { readState, withState, writeState } from './state';

const config = { access: 'athlete' } as const;

export const coachRoutes: Routes = (app, services) => {
  const { db, now, settings } = services;
  const { COACH_MODEL_URL: url, COACH_MODEL: name = '', COACH_MODEL_KEY: key } = settings;
  const brain = createBrain(url ? { url, name, key } : undefined);
  // Each request builds on the memory that the last one left, and a burst must not outrun the limit to the model.
  const inTurn = createQueues();

  app.post(
    '/coach',
    {
      config: { ...config, rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: { body: coachRequestSchema, response: { 200: coachReplySchema } },
    },
    (request) => {
      const { id } = athleteOf(request);
      return inTurn(id, () => askCoach(services, brain, id, request.body));
    },
  );

  app.get(
    '/coach/messages',
    { config, schema: { querystring: cursorQuery, response: { 200: pageOf(coachMessageSchema) } } },
    (request) => listMessages(db, athleteOf(request).id, request.query.cursor),
  );

  app.delete('/coach/messages', { config, schema: { response: noContent } }, async (request, reply) => {
    await clearThread(db, athleteOf(request).id);
    return reply.code(204).send();
  });

  app.get(
    '/coach/allowance',
    { config, schema: { response: { 200: coachAllowanceSchema } } },
    async (request) => toAllowance((await readState(db, athleteOf(request).id, now())).usage),
  );

  app.get(
    '/coach/memory',
    { config, schema: { response: { 200: coachMemorySchema } } },
    async (request) => (await readState(db, athleteOf(request).id, now())).memory,
  );

  app.put(
    '/coach/memory',
    { config, schema: { body: coachMemorySchema, response: { 200: coachMemorySchema } } },
    async (request) => {
      const { id } = athleteOf(request);
      const memory = request.body;
      await inTurn(id, () =>
        withState(services, id, (trx, state) => writeState(trx, id, { ...state, memory })),
      );
      return memory;
    },
  );
};
