import { cursorQuery, noContent, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { profileParams } from '@athlete/core/api/people';
import { feedQuery, likeStateSchema, newPost, postChanges, postSchema } from '@athlete/core/api/posts';
import { athleteOf } from '../http/access';
import { sendJson, type Routes } from '../http/routes';
import { readProfile } from '../people/profiles';
import { GUEST, viewerIdOf } from '../people/visibility';
import { exploreFeed, followingFeed, postsByAuthor } from './feeds';
import { setLike } from './likes';
import { createPageCache } from './pageCache';
import { createPageWriter } from './pageWriter';
import { readPost } from './postRows';
import { deletePost, editCaption, publishPost } from './publishing';

export const postRoutes: Routes = (app, services) => {
  const { db } = services;
  const cached = createPageCache(db);
  const writePage = createPageWriter();
  const page = { 200: pageOf(postSchema) };

  app.get(
    '/feed',
    { config: { access: 'guest' }, schema: { querystring: feedQuery, response: page } },
    async (request, reply) => {
      const { segment, cursor = '' } = request.query;
      const [feed, viewerId] =
        segment === 'following' ? [followingFeed, athleteOf(request).id] : [exploreFeed, viewerIdOf(request)];
      const read = async (): Promise<string> => writePage(await feed(db, viewerId, cursor));
      // Only guests are sent the same page as one another.
      return sendJson(reply, await (viewerId === GUEST ? cached(cursor, read) : read()));
    },
  );

  app.get(
    '/users/:idOrHandle/posts',
    {
      config: { access: 'guest' },
      schema: { params: profileParams, querystring: cursorQuery, response: page },
    },
    async (request, reply) => {
      const viewerId = viewerIdOf(request);
      const author = await readProfile(db, viewerId, request.params.idOrHandle);
      return sendJson(reply, writePage(await postsByAuthor(db, viewerId, author.id, request.query.cursor)));
    },
  );

  app.post(
    '/posts',
    {
      config: { access: 'participant', rateLimit: { max: 60, timeWindow: '1 hour' } },
      schema: { body: newPost, response: { 201: postSchema } },
    },
    async (request, reply) =>
      reply.code(201).send(await publishPost(services, athleteOf(request).id, request.body)),
  );

  app.get(
    '/posts/:id',
    { config: { access: 'guest' }, schema: { params: idParams, response: { 200: postSchema } } },
    (request) => readPost(db, viewerIdOf(request), request.params.id),
  );

  app.patch(
    '/posts/:id',
    {
      config: { access: 'participant' },
      schema: { params: idParams, body: postChanges, response: { 200: postSchema } },
    },
    (request) => editCaption(db, athleteOf(request).id, request.params.id, request.body.caption),
  );

  app.delete(
    '/posts/:id',
    { config: { access: 'athlete' }, schema: { params: idParams, response: noContent } },
    async (request, reply) => {
      await deletePost(db, athleteOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  const likeSchema = { params: idParams, response: { 200: likeStateSchema } };
  app.put('/posts/:id/like', { config: { access: 'participant' }, schema: likeSchema }, (request) =>
    setLike(services, athleteOf(request).id, request.params.id, true),
  );

  app.delete('/posts/:id/like', { config: { access: 'athlete' }, schema: likeSchema }, (request) =>
    setLike(services, athleteOf(request).id, request.params.id, false),
  );
};
