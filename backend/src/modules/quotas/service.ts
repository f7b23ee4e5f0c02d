import { countOf } from '@dayfarer/core/text';
import { ApiError } from '../../common/errors';
import { sha256 } from '../../common/hash';
import { instantAfter } from '../../common/time';
import type { Transaction } from '../../services';

/** How often one subject, such as an address, may do something. It holds across servers. */
export interface Quota {
  name: string;
  max: number;
  windowMs: number;
  /** Tells the user what ran out; how long to wait is added to it. */
  message: string;
}

/** Counts one use, or throws `rate_limited`. A transaction that rolls back has spent nothing. */
export async function spendQuota(
  tx: Transaction,
  quota: Quota,
  subject: string,
  now: Date
): Promise<void> {
  const { used, expiresAt } = await tx.quotas.increment(
    keyOf(quota, subject),
    now.toISOString(),
    instantAfter(now, quota.windowMs)
  );
  if (used <= quota.max) return;

  const retryAfterSeconds = Math.ceil((Date.parse(expiresAt) - now.getTime()) / 1000);
  const message = `${quota.message} Try again in ${describeWait(retryAfterSeconds)}.`;
  throw new ApiError('rate_limited', message, { retryAfterSeconds });
}

export function refundQuota(tx: Transaction, quota: Quota, subject: string): Promise<void> {
  return tx.quotas.decrement(keyOf(quota, subject));
}

function keyOf(quota: Quota, subject: string): string {
  return `${quota.name}:${sha256(subject)}`;
}

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90 ? countOf(minutes, 'minute') : countOf(Math.ceil(minutes / 60), 'hour');
}
