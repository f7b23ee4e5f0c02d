import { sessionSchema } from '@dayfarer/core/api';
import { timeZoneSchema } from '@dayfarer/core/records';
import { z } from 'zod';
import type { Routes } from '../../backend/src/common/http';
import { updateAccount, upsertAccount } from '../../backend/src/modules/accounts';
import { startSession } from '../../backend/src/modules/auth';
import { grantPremium } from '../../backend/src/modules/billing';
import { push } from '../../backend/src/modules/sync';
import type { Services } from '../../backend/src/services';
import { samplePlans } from '../samples';

const FREE_EMAIL = 'free@dayfarer.test';
const PREMIUM_EMAIL = 'premium@dayfarer.test';

export const TEST_LOGINS = [
  { email: PREMIUM_EMAIL, label: 'Premium, with sample plans' },
  { email: FREE_EMAIL, label: 'Free, with nothing yet' },
];

/** Gives the Premium login its sample plans, unless it exists. The free one needs nothing. */
export async function seedTestLogins(services: Services, tz: string): Promise<void> {
  if (await services.stores.accounts.findIdByEmail(PREMIUM_EMAIL)) return;
  const now = services.clock();
  const userId = await services.transaction(async (tx) => {
    const id = await upsertAccount(tx, PREMIUM_EMAIL, tz, now);
    await updateAccount(tx, id, { displayName: 'Premium Tester' }, now);
    await grantPremium(tx, id, now);
    return id;
  });
  const { refused } = await push(services, userId, samplePlans(userId, tz, now));
  if (refused.length > 0) throw new Error(`Sample plans were refused: ${JSON.stringify(refused)}`);
}

/** Signs the test logins, and nobody else, in without a code. */
export const testLoginRoutes: Routes = (api, services) => {
  const body = z.object({ email: z.enum([FREE_EMAIL, PREMIUM_EMAIL]), tz: timeZoneSchema });
  api.get('/dev/logins', { schema: { hide: true } }, () => TEST_LOGINS);
  api.post(
    '/dev/sessions',
    { schema: { hide: true, body, response: { 200: sessionSchema } } },
    (request) => startSession(services, request.body.email, request.body.tz)
  );
};
