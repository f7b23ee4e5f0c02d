import { z } from 'zod';

export const localSubscriptionSchema = z.object({
  id: z.guid(),
  planId: z.string(),
  endsAtMs: z.coerce.number().int().min(0).max(8e12),
  /** Rises with each renewal and lapse. */
  revision: z.coerce.number().int(),
});
export type LocalSubscription = z.output<typeof localSubscriptionSchema>;

/** The local store signs nothing: a receipt just spells its subscription out. */
export function writeReceipt({ id, planId, endsAtMs, revision }: LocalSubscription): string {
  return [id, planId, endsAtMs, revision].join('/');
}

export function readReceipt(receipt: string): LocalSubscription | undefined {
  const [id, planId, endsAtMs, revision] = receipt.split('/');
  return localSubscriptionSchema.safeParse({ id, planId, endsAtMs, revision }).data;
}
