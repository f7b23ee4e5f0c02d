import { codeRequestSchema, sessionRequestSchema, sessionSchema } from '@dayfarer/core/api';
import { normalizeIP } from '@fastify/rate-limit';
import { NO_CONTENT, type Routes } from '../../common/http';
import { redeemCode, sendCode } from './codes';
import { startSession } from './sessions';

export const authRoutes: Routes = (api, services) => {
  api.post(
    '/auth/codes',
    {
      config: { public: true },
      schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: NO_CONTENT },
    },
    async ({ body, ip }, reply) => {
      await sendCode(services, { email: body.email, client: normalizeIP(ip) });
      return reply.code(204).send();
    }
  );

  api.post(
    '/auth/sessions',
    {
      config: { public: true },
      schema: { summary: 'Sign in', body: sessionRequestSchema, response: { 200: sessionSchema } },
    },
    async ({ body, ip }) => {
      await redeemCode(services, { email: body.email, client: normalizeIP(ip) }, body.code);
      return startSession(services, body.email, body.tz);
    }
  );

  api.delete(
    '/auth/sessions/current',
    { schema: { summary: 'Sign out', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await services.stores.sessions.remove(caller.tokenHash);
      return reply.code(204).send();
    }
  );
};
