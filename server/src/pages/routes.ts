import { idField } from '@athlete/core/api/fields';
import { profileParams } from '@athlete/core/api/people';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { readProfile } from '../people/profiles';
import { viewerIdOf } from '../people/visibility';
import { listComments } from '../posts/comments';
import { postsByAuthor } from '../posts/feeds';
import { readPost, toPost } from '../posts/postRows';
import { MISSING_PAGE, postPage, profilePage } from './content';
import { renderPage, type PageContent } from './layout';

const FIRST_COMMENTS = 3;
const GRID_POSTS = 18;

export const pageRoutes: Routes = (app, { db, settings }) => {
  function send(request: FastifyRequest, reply: FastifyReply, content: PageContent): FastifyReply {
    const origin = settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(renderPage(origin, content));
  }

  // People follow these links, so one that is cut short or dead gets a page, not JSON.
  app.setErrorHandler((error: Error, request, reply) => {
    if (!('validation' in error) && !(error instanceof ApiError && error.status === 404)) throw error;
    return send(request, reply.code(404), MISSING_PAGE);
  });

  app.get(
    '/p/:postId',
    { config: { access: 'guest' }, schema: { params: z.object({ postId: idField }) } },
    async (request, reply) => {
      const viewerId = viewerIdOf(request);
      const post = await readPost(db, viewerId, request.params.postId);
      const comments = await listComments(db, viewerId, post.id);
      return send(request, reply, postPage(post, comments.items.slice(0, FIRST_COMMENTS)));
    },
  );

  app.get(
    '/u/:handle',
    { config: { access: 'guest' }, schema: { params: z.object({ handle: profileParams.shape.idOrHandle }) } },
    async (request, reply) => {
      const viewerId = viewerIdOf(request);
      const profile = await readProfile(db, viewerId, request.params.handle);
      const posts = await postsByAuthor(db, viewerId, profile.id);
      return send(request, reply, profilePage(profile, posts.items.slice(0, GRID_POSTS).map(toPost)));
    },
  );
};
