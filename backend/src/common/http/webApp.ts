import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sendNotFound } from './errorResponses';

const BASE = '/app';
const CACHE_FOR_A_YEAR = 'public, max-age=31536000';
const CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const FILE_URL = /^[^?]*\.\w+(\?|$)/;

export function serveWebApp(server: FastifyInstance, root: string): void {
  for (const url of ['/', BASE]) {
    // These URLs are outside the service worker's scope, so offline only the HTTP cache has them.
    server.get(url, { schema: { hide: true } }, (_request, reply) =>
      reply.header('cache-control', CACHE_FOR_A_YEAR).redirect(`${BASE}/`)
    );
  }
  server.register(
    async (app) => {
      await app.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, file) {
          const isImmutable = CONTENT_HASH.test(file);
          reply.header(
            'cache-control',
            isImmutable ? `${CACHE_FOR_A_YEAR}, immutable` : 'no-cache'
          );
        },
      });
      // Any address that is not a file's is one of the app's own screens.
      app.setNotFoundHandler((request, reply) => {
        const isScreen = ['GET', 'HEAD'].includes(request.method) && !FILE_URL.test(request.url);
        if (isScreen) reply.sendFile('index.html');
        else sendNotFound(request, reply);
      });
    },
    { prefix: BASE }
  );
}
