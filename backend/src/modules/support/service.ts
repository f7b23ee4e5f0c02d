import { randomUUID } from 'node:crypto';
import type { SupportRequest } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import { onOneLine } from '../../common/mail';
import { DAY_MS } from '../../common/time';
import type { Services } from '../../services';
import { spendQuota, type Quota } from '../quotas';
import { lockScopes, readAccount } from '../records';

const SUPPORT_QUOTA: Quota = {
  name: 'support-requests',
  max: LIMITS.supportRequestsPerDay,
  windowMs: DAY_MS,
  message: `You can send ${LIMITS.supportRequestsPerDay} messages a day.`,
};

export function fileSupportRequest(
  services: Services,
  userId: string,
  request: SupportRequest
): Promise<void> {
  return services.transaction(async (tx) => {
    await lockScopes(tx, { userId });
    await spendQuota(tx, SUPPORT_QUOTA, userId, services.clock());
    const { isPremium } = await readAccount(tx, userId);
    const id = randomUUID();
    await tx.supportRequests.add({ ...request, id, userId, isPriority: isPremium });
    await tx.jobs.add('mailSupportRequest', { requestId: id });
  });
}

export async function mailSupportRequest(
  { stores, mailer, settings }: Services,
  { requestId }: { requestId: string }
): Promise<void> {
  const request = await stores.supportRequests.find(requestId);
  if (!request) return;
  const { email } = await readAccount(stores, request.userId);
  // Every subject starts with a mark of ours, so that nobody can type their way to priority.
  const mark = request.isPriority ? '[Priority]' : '[Standard]';
  await mailer.send({
    to: settings.supportEmail,
    replyTo: email,
    subject: `${mark} ${onOneLine(request.subject)}`,
    text: `From ${email}\n\n${request.message}`,
  });
  await stores.supportRequests.remove(requestId);
}
