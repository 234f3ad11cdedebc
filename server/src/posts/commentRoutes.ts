import { cursorQuery, noContent, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { commentSchema, newComment } from '@athlete/core/api/posts';
import { athleteOf } from '../http/access';
import type { Routes } from '../http/routes';
import { viewerIdOf } from '../people/visibility';
import { addComment, deleteComment, listComments } from './comments';

export const commentRoutes: Routes = (app, services) => {
  const { db } = services;

  app.get(
    '/posts/:id/comments',
    {
      config: { access: 'guest' },
      schema: { params: idParams, querystring: cursorQuery, response: { 200: pageOf(commentSchema) } },
    },
    (request) => listComments(db, viewerIdOf(request), request.params.id, request.query.cursor),
  );

  app.post(
    '/posts/:id/comments',
    {
      config: { access: 'participant', rateLimit: { max: 30, timeWindow: '1 minute' } },
      schema: { params: idParams, body: newComment, response: { 201: commentSchema } },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await addComment(services, athleteOf(request).id, request.params.id, request.body)),
  );

  app.delete(
    '/comments/:id',
    { config: { access: 'athlete' }, schema: { params: idParams, response: noContent } },
    async (request, reply) => {
      await deleteComment(db, athleteOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
};
