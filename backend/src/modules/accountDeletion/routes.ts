import { NO_CONTENT, type Routes } from '../../common/http';
import { deleteAccount } from './service';

export const accountDeletionRoutes: Routes = (api, services) => {
  api.delete(
    '/me',
    { schema: { summary: 'Delete the account and all that it owns', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await services.transaction((tx) => deleteAccount(tx, caller.id, services.clock()));
      return reply.code(204).send();
    }
  );
};
