import { purchaseRequestSchema, userSchema } from '@dayfarer/core/api';
import type { Routes } from '../../common/http';
import { readUserWithProgress } from '../accounts';
import { recordReceipt } from './purchases';

export const billingRoutes: Routes = (api, services) => {
  api.post(
    '/purchases',
    {
      schema: {
        summary: 'Report a purchase, a renewal or a lapse',
        description: "The plan and the end date that count are the store's.",
        body: purchaseRequestSchema,
        response: { 200: userSchema },
      },
    },
    async ({ caller, body }) => {
      await recordReceipt(services, caller.id, body.receipt);
      return readUserWithProgress(services, caller.id);
    }
  );
};
