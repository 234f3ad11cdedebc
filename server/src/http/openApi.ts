import { errorReply } from '@athlete/core/api/envelope';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import type { App } from './routes';

/** Serves a description of the API that is generated from the routes' own schemas. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Athlete Social Fitness', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const schema = document.schema ?? {};
      const access = document.route.config?.access;
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          description: `Access: ${access}.`,
          security: access === 'guest' ? [{}, { token: [] }] : [{ token: [] }],
          response: { ...(schema.response as object), '4xx': errorReply },
        },
      });
    },
  });
  app.get('/openapi.json', { config: { access: 'guest', token: 'ignored' } }, () => app.swagger());
}
