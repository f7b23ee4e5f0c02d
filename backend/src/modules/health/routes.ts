import { z } from 'zod';
import type { Routes } from '../../common/http';

export const healthRoutes: Routes = (api, services) => {
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Answers 200 while the database does',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await services.ping();
      return { ok: true };
    }
  );
};
