import { errorBodySchema } from '@dayfarer/core/api';
import { fastifySwagger } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes, at /openapi.json, every route that is registered after this. */
export function serveOpenApi(server: FastifyInstance): void {
  server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dayfarer API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.config?.public ? [] : [{ session: [] }],
          response: { ...(document.schema?.response as object), default: errorBodySchema },
        },
      }),
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
