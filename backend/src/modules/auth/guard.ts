import { fastifyRateLimit } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../common/errors';
import { MINUTE_MS } from '../../common/time';
import type { Services } from '../../services';
import { authenticate } from './sessions';

const ACCOUNTS_COUNTED = 100_000;

/** Lets only signed-in callers within their rate reach a route, unless it is marked public. */
export async function requireSignIn(api: FastifyInstance, services: Services): Promise<void> {
  await api.register(fastifyRateLimit, {
    global: false,
    max: services.settings.requestsPerMinute,
    timeWindow: MINUTE_MS,
    cache: ACCOUNTS_COUNTED,
    keyGenerator: (request) => request.caller.id,
  });
  const countRequest = api.createRateLimit();

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.public) return;
    reply.header('cache-control', 'no-store');
    request.caller = await authenticate(services, request.headers.authorization);
    const rate = await countRequest(request);
    if (!rate.isAllowed && rate.isExceeded) {
      throw new ApiError('rate_limited', 'Too many requests. Try again in a minute.', {
        retryAfterSeconds: Math.max(1, rate.ttlInSeconds),
      });
    }
  });
}
