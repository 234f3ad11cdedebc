import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { findViewer, type Viewer } from '../accounts/sessions';
import type { Db } from '../db/tables';
import { forbidden, unauthorized } from './errors';
import type { App } from './routes';

/** A participant is an athlete who has set up a profile and is not suspended. */
type Access = 'guest' | 'athlete' | 'participant' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The server does not start if one leaves it out. */
    access?: Access;
    /** `ignored` keeps a stale token from failing a guest route; `query` also accepts `?token=`. */
    token?: 'ignored' | 'query';
  }
  interface FastifyRequest {
    /** Null for a guest. */
    viewer: Viewer | null;
  }
}

/** The signed-in caller. On a guest route without one, it answers 401. */
export function athleteOf(request: Pick<FastifyRequest, 'viewer'>): Viewer {
  if (!request.viewer) throw unauthorized();
  return request.viewer;
}

export function checkAccess(viewer: Viewer, access: Access): void {
  if (access === 'guest' || access === 'athlete') return;
  if (viewer.status === 'suspended') {
    throw forbidden('Your account is suspended, so you cannot post, comment or message.', 'suspended');
  }
  if (access === 'moderator' && viewer.role !== 'moderator') throw forbidden('Only moderators can do this.');
  if (access === 'participant' && !viewer.handle)
    throw forbidden('Set up your profile first.', 'profile_required');
}

function tokenOf(request: FastifyRequest, source: FastifyContextConfig['token']): string | undefined {
  if (source === 'ignored') return undefined;
  const header = request.headers.authorization;
  // Any other scheme belongs to a proxy in front of the server.
  if (header && /^bearer /i.test(header)) return header.slice('bearer '.length);
  const { token } = request.query as { token?: unknown };
  return source === 'query' && typeof token === 'string' ? token : undefined;
}

/** Checks the token before any input is read. */
export function enforceAccess(app: App, db: Db): void {
  app.decorateRequest('viewer', null);

  app.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} must declare config.access.`);
  });

  app.addHook('onRequest', (request, _reply, done) => {
    if (request.is404) return done();
    const { access = 'moderator', token: source } = request.routeOptions.config;
    const token = tokenOf(request, source);
    if (token === undefined) return done(access === 'guest' ? undefined : unauthorized());
    findViewer(db, token)
      .then((viewer) => {
        // On guest routes too: carrying on as a guest would show this athlete the people they blocked.
        if (!viewer) throw unauthorized();
        checkAccess(viewer, access);
        request.viewer = viewer;
      })
      .then(() => done(), done);
  });
}
