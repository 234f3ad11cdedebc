import { randomUUID } from 'node:crypto';
import { newPlanNoteSchema, planNoteSchema } from '@athlete/core/api/coach';
import { cursorQuery, noContent, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { athleteOf } from '../http/access';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { deletePlanNote, findPlanNote, listPlanNotes, savePlanNote } from './planNotes';

const config = { access: 'athlete' } as const;

export const planNoteRoutes: Routes = (app, services) => {
  const { db } = services;

  app.get(
    '/plan-notes',
    { config, schema: { querystring: cursorQuery, response: { 200: pageOf(planNoteSchema) } } },
    (request) => listPlanNotes(db, athleteOf(request).id, request.query.cursor),
  );

  app.post(
    '/plan-notes',
    { config, schema: { body: newPlanNoteSchema.partial({ id: true }), response: { 200: planNoteSchema } } },
    (request) => savePlanNote(services, athleteOf(request).id, { id: randomUUID(), ...request.body }),
  );

  app.get(
    '/plan-notes/:id',
    { config, schema: { params: idParams, response: { 200: planNoteSchema } } },
    async (request) => {
      const note = await findPlanNote(db, athleteOf(request).id, request.params.id);
      if (!note) throw notFound('plan note');
      return note;
    },
  );

  app.delete(
    '/plan-notes/:id',
    { config, schema: { params: idParams, response: noContent } },
    async (request, reply) => {
      await deletePlanNote(db, athleteOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
};
