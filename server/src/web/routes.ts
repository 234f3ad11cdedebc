import { existsSync } from 'node:fs';
import path from 'node:path';
import { appConfigSchema } from '@athlete/core/api/appConfig';
import staticFiles from '@fastify/static';
import * as z from 'zod';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;
const config = { access: 'guest', token: 'ignored', rateLimit: false } as const;

export function webAppRoutes(root: string): Routes {
  return async (app, { settings }) => {
    await app.register(staticFiles, {
      root,
      serve: false,
      preCompressed: true,
      cacheControl: false,
    });

    for (const url of ['/', '/app']) {
      app.get(url, { config, schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
    }

    app.get('/app/config.json', { config, schema: { response: { 200: appConfigSchema } } }, () => ({
      mapboxToken: settings.MAPBOX_TOKEN ?? null,
      local: settings.local,
    }));

    app.get(
      '/app/*',
      { config, schema: { hide: true, params: z.object({ '*': z.string() }) } },
      (request, reply) => {
        // A path without an extension is one of the app's screens.
        const file = path.extname(request.params['*']) ? request.params['*'] : 'index.html';
        if (file === 'index.html' && !existsSync(path.join(root, file))) {
          throw new ApiError(404, 'not_found', 'The web app has not been built. Run "npm run build".');
        }
        reply.header(
          'cache-control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        return reply.header('vary', 'accept-encoding').sendFile(file);
      },
    );
  };
}
