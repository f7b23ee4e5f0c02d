import { z } from 'zod';
import { LIMITS } from '../limits';
import { labelSchema } from '../records';

export const purchaseRequestSchema = z.object({
  planId: labelSchema(LIMITS.titleLength, 'Name a plan.'),
  receipt: labelSchema(LIMITS.receiptLength, 'Send the receipt.'),
});
export type PurchaseRequest = z.output<typeof purchaseRequestSchema>;
