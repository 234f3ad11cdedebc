import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyBaseLogger, type FastifySerializerCompiler } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import type { Services } from '../services';
import { enforceAccess } from './access';
import { sendError } from './errorHandler';
import { notFound } from './errors';
import { guardRequests } from './guards';
import { readInput } from './input';
import { describeApi } from './openApi';
import { limitRates } from './rateLimits';
import type { App, Routes } from './routes';

const MAX_BODY_BYTES = 1024 * 1024;
/** Holds the longest message with every character escaped. */
const MAX_FRAME_BYTES = 32 * 1024;
const SLOW_MS = 1_000;

export interface AppOptions {
  /** Replies are sent unchecked, for speed. Tests pass a serializer that holds them to their schemas. */
  serializer?: FastifySerializerCompiler<z.ZodType>;
  /** Called before any route is registered. */
  beforeRoutes?: (app: App) => void;
}

/** Names the route's pattern, never the address, which can hold a token. */
function logRequests(app: App): void {
  const logsAll = app.log.level === 'debug';
  app.addHook('onResponse', (request, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    if (logsAll || ms >= SLOW_MS) {
      const line = { method: request.method, route: request.routeOptions.url, status: reply.statusCode, ms };
      request.log[ms >= SLOW_MS ? 'info' : 'debug'](line, 'Request');
    }
    done();
  });
}

export async function createApp(services: Services, routes: Routes[], options: AppOptions): Promise<App> {
  const { settings } = services;
  const log: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance: log,
    childLoggerFactory: () => log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    // Time enough for a video on a poor connection.
    requestTimeout: 15 * 60_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  readInput(app);
  app.setSerializerCompiler(options.serializer ?? (() => (body) => JSON.stringify(body)));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('address'), request, reply));
  options.beforeRoutes?.(app);

  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  logRequests(app);
  guardRequests(app, settings);
  enforceAccess(app, services.db);
  await limitRates(app, settings);
  await describeApi(app);
  for (const register of routes) await app.register(async (scope: App) => register(scope, services));
  return app;
}
