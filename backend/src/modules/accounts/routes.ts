import { userSchema } from '@dayfarer/core/api';
import type { Routes } from '../../common/http';
import { readUserWithProgress } from './service';

export const accountRoutes: Routes = (api, services) => {
  api.get(
    '/me',
    { schema: { summary: 'The account, with its XP and streaks', response: { 200: userSchema } } },
    ({ caller }) => readUserWithProgress(services, caller.id)
  );
};
