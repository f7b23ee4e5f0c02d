import { z } from 'zod';
import { dateSchema, emailSchema, idSchema, instantSchema } from '../records';

export const inviteRequestSchema = z.object({ email: emailSchema });

export const inviteSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  email: z.string(),
  /** A declined invite is `revoked` too. */
  status: z.enum(['pending', 'accepted', 'revoked']),
  createdAt: instantSchema,
});
export type Invite = z.output<typeof inviteSchema>;

/** With all that an invited person learns of the trip before they accept. */
export const receivedInviteSchema = inviteSchema.extend({
  tripName: z.string(),
  ownerName: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  colorIndex: z.int(),
});
export type ReceivedInvite = z.output<typeof receivedInviteSchema>;
