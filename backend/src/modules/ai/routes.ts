import { aiJobRequestSchema, aiJobSchema } from '@dayfarer/core/api';
import { idSchema } from '@dayfarer/core/records';
import { z } from 'zod';
import type { Routes } from '../../common/http';
import { readAiJob, startAiJob } from './jobs/service';

export const aiRoutes: Routes = (api, services) => {
  api.post(
    '/ai-jobs',
    {
      schema: {
        summary: 'Ask for an itinerary, a packing list or a journal summary',
        body: aiJobRequestSchema,
        response: { 200: aiJobSchema },
      },
    },
    ({ caller, body }) => startAiJob(services, caller.id, body)
  );

  api.get(
    '/ai-jobs/:id',
    {
      schema: {
        summary: "Read an AI job's progress or result",
        params: z.object({ id: idSchema }),
        response: { 200: aiJobSchema },
      },
    },
    ({ caller, params }) => readAiJob(services, caller.id, params.id)
  );
};
