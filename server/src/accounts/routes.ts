import {
  accountChanges,
  accountSchema,
  codeRequest,
  codeVerification,
  sessionGrant,
} from '@athlete/core/api/accounts';
import { noContent } from '@athlete/core/api/envelope';
import { athleteOf } from '../http/access';
import { addressOf } from '../http/rateLimits';
import type { Routes } from '../http/routes';
import { changeAccount, readAccount } from './profile';
import { endSession, sessionsEnded } from './sessions';
import { requestCode, signIn } from './signIn';

export const accountRoutes: Routes = (app, services) => {
  const { db, notifications } = services;

  app.post(
    '/auth/request',
    { config: { access: 'guest', token: 'ignored' }, schema: { body: codeRequest, response: noContent } },
    async (request, reply) => {
      await requestCode(services, request.body.email, addressOf(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'guest', token: 'ignored', rateLimit: { max: 60, timeWindow: '1 minute' } },
      schema: { body: codeVerification, response: { 200: sessionGrant } },
    },
    ({ body }) => signIn(services, body.email, body.code),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'athlete' }, schema: { response: noContent } },
    async (request, reply) => {
      const viewer = athleteOf(request);
      await endSession(db, viewer);
      await notifications.publish(sessionsEnded, { userId: viewer.id });
      return reply.code(204).send();
    },
  );

  app.get('/me', { config: { access: 'athlete' }, schema: { response: { 200: accountSchema } } }, (request) =>
    readAccount(db, athleteOf(request).id),
  );

  app.patch(
    '/me',
    { config: { access: 'athlete' }, schema: { body: accountChanges, response: { 200: accountSchema } } },
    (request) => changeAccount(db, athleteOf(request).id, request.body),
  );
};
