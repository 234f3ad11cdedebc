import { cursorQuery, noContent, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { personSchema, profileParams, profileSchema, searchQuery } from '@athlete/core/api/people';
import { athleteOf } from '../http/access';
import type { Routes } from '../http/routes';
import { block, listBlocked, unblock } from './blocks';
import { follow, unfollow } from './follows';
import { readProfile, searchProfiles } from './profiles';
import { viewerIdOf } from './visibility';

export const peopleRoutes: Routes = (app, services) => {
  const { db } = services;

  app.get(
    '/users/:idOrHandle',
    { config: { access: 'guest' }, schema: { params: profileParams, response: { 200: profileSchema } } },
    (request) => readProfile(db, viewerIdOf(request), request.params.idOrHandle),
  );

  app.get(
    '/search',
    {
      config: { access: 'guest' },
      schema: { querystring: searchQuery, response: { 200: pageOf(profileSchema) } },
    },
    (request) => searchProfiles(db, viewerIdOf(request), request.query.prefix, request.query.cursor),
  );

  const followSchema = { params: idParams, response: { 200: profileSchema } };
  app.put(
    '/users/:id/follow',
    {
      config: { access: 'participant', rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: followSchema,
    },
    (request) => follow(services, athleteOf(request).id, request.params.id),
  );

  app.delete('/users/:id/follow', { config: { access: 'athlete' }, schema: followSchema }, (request) =>
    unfollow(db, athleteOf(request).id, request.params.id),
  );

  const blockOptions = {
    config: { access: 'athlete' },
    schema: { params: idParams, response: noContent },
  } as const;
  app.put('/users/:id/block', blockOptions, async (request, reply) => {
    await block(services, athleteOf(request).id, request.params.id);
    return reply.code(204).send();
  });

  app.delete('/users/:id/block', blockOptions, async (request, reply) => {
    await unblock(db, athleteOf(request).id, request.params.id);
    return reply.code(204).send();
  });

  app.get(
    '/me/blocks',
    {
      config: { access: 'athlete' },
      schema: { querystring: cursorQuery, response: { 200: pageOf(personSchema) } },
    },
    (request) => listBlocked(db, athleteOf(request).id, request.query.cursor),
  );
};
