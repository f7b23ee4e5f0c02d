import { constants } from 'node:zlib';
import { LIMITS } from '@dayfarer/core/limits';
import { fastifyCompress } from '@fastify/compress';
import { fastifyCors } from '@fastify/cors';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Api } from './common/http';
import { acceptEmptyBodies } from './common/http/emptyBodies';
import { sendError, sendNotFound } from './common/http/errorResponses';
import { serveOpenApi } from './common/http/openApi';
import { addSecurityHeaders } from './common/http/securityHeaders';
import { serveWebApp } from './common/http/webApp';
import { requireSignIn } from './modules/auth';
import { ROUTES } from './routes';
import type { Services } from './services';

/** The whole HTTP server, not yet listening. */
export function createServer(services: Services): Api {
  const { settings } = services;
  const server = fastify({
    loggerInstance: services.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(sendNotFound);
  acceptEmptyBodies(server);
  logRequests(server);
  endConnectionsOnClose(server);

  addSecurityHeaders(server);
  if (settings.corsOrigins) allowOrigins(server, settings.corsOrigins);
  server.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    // On sync's JSON, quality 1 is smaller than quality 2 and over twice as fast.
    brotliOptions: { chunkSize: 64 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  serveOpenApi(server);
  serveWebApp(server, settings.webAppDir);

  server.register(async (api) => {
    await requireSignIn(api, services);
    for (const routes of Object.values(ROUTES)) {
      api.register(async (context) => routes(context.withTypeProvider(), services));
    }
  });
  return server.withTypeProvider();
}

/** Logs the route's pattern: the real address holds ids and what users searched for. */
function logRequests(server: FastifyInstance): void {
  server.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}

/** A connection that is busy when closing begins would otherwise stay open until it timed out. */
function endConnectionsOnClose(server: FastifyInstance): void {
  server.addHook('preClose', async () => {
    const sweep = setInterval(() => server.server.closeIdleConnections(), 20).unref();
    server.server.once('close', () => clearInterval(sweep));
  });
}

function allowOrigins(server: FastifyInstance, origin: string[]): void {
  server.register(fastifyCors, {
    origin,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Date', 'Content-Disposition'],
    maxAge: 3600,
  });
}
