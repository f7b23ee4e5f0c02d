import { supportRequestSchema } from '@dayfarer/core/api';
import { NO_CONTENT, type Routes } from '../../common/http';
import { fileSupportRequest } from './service';

export const supportRoutes: Routes = (api, services) => {
  api.post(
    '/support-requests',
    {
      schema: {
        summary: 'Write to the operator',
        body: supportRequestSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, body }, reply) => {
      await fileSupportRequest(services, caller.id, body);
      return reply.code(204).send();
    }
  );
};
