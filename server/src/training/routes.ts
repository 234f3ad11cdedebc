import { cursorQuery, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { runSchema, runSummarySchema, type Run, type RunSummary } from '@athlete/core/api/runs';
import {
  deletionQuery,
  runSave,
  runSaveQuery,
  tombstoneSchema,
  trainingChangesSchema,
  workoutSave,
} from '@athlete/core/api/training';
import { workoutSchema } from '@athlete/core/api/workouts';
import type { FastifyRequest } from 'fastify';
import { athleteOf } from '../http/access';
import type { Routes } from '../http/routes';
import { listChanges, pageEntries, readEntry } from './queries';
import { unpackRoute } from './routeCodec';
import { findPackedRoute, type EntryKey } from './rows';
import { deleteEntry, saveRun, saveWorkout } from './saves';

/** The most fixes that a route may have, with every digit that a double can print. */
const RUN_BODY_BYTES = 40_000_000;

const config = { access: 'athlete' } as const;

const keyOf = (request: Pick<FastifyRequest, 'viewer'> & { params: { id: string } }): EntryKey => ({
  userId: athleteOf(request).id,
  id: request.params.id,
});

export const trainingRoutes: Routes = (app, services) => {
  const { db } = services;

  async function withRoute(key: EntryKey, summary: RunSummary): Promise<Run> {
    const packed = await findPackedRoute(db, key);
    return { ...summary, route: packed ? unpackRoute(packed) : [] };
  }

  app.get(
    '/workouts',
    { config, schema: { querystring: cursorQuery, response: { 200: pageOf(workoutSchema) } } },
    (request) => pageEntries(db, athleteOf(request).id, 'workout', request.query.cursor),
  );

  app.get(
    '/workouts/:id',
    { config, schema: { params: idParams, response: { 200: workoutSchema } } },
    (request) => readEntry(db, keyOf(request), 'workout'),
  );

  app.put(
    '/workouts/:id',
    { config, schema: { params: idParams, body: workoutSave, response: { 200: workoutSchema } } },
    (request) => saveWorkout(services, keyOf(request), request.body),
  );

  app.get(
    '/runs',
    { config, schema: { querystring: cursorQuery, response: { 200: pageOf(runSummarySchema) } } },
    (request) => pageEntries(db, athleteOf(request).id, 'run', request.query.cursor),
  );

  app.get(
    '/runs/:id',
    { config, schema: { params: idParams, response: { 200: runSchema } } },
    async (request) => withRoute(keyOf(request), await readEntry(db, keyOf(request), 'run')),
  );

  app.put(
    '/runs/:id',
    {
      config,
      bodyLimit: RUN_BODY_BYTES,
      schema: {
        params: idParams,
        querystring: runSaveQuery,
        body: runSave,
        response: { 200: runSchema.partial({ route: true }) },
      },
    },
    async (request) => {
      const summary = await saveRun(services, keyOf(request), request.body);
      return request.query.route ? withRoute(keyOf(request), summary) : summary;
    },
  );

  for (const kind of ['workout', 'run'] as const) {
    app.delete(
      `/${kind}s/:id`,
      {
        config,
        schema: { params: idParams, querystring: deletionQuery, response: { 200: tombstoneSchema } },
      },
      (request) => deleteEntry(services, keyOf(request), kind, request.query.baseRev),
    );
  }

  app.get(
    '/training/changes',
    { config, schema: { querystring: cursorQuery, response: { 200: trainingChangesSchema } } },
    (request) => listChanges(db, athleteOf(request).id, request.query.cursor),
  );
};
