import { z } from 'zod';
import { emailSchema, idSchema, KINDS, timeZoneSchema } from '../records';

export const codeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the six-digit code.')
    .max(32, { error: 'Enter the six-digit code.', abort: true })
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six-digit code.'),
  tz: timeZoneSchema,
});

/** The synced account, with the figures that are derived from its ticks. */
export const userSchema = z
  .object({
    id: idSchema,
    ...KINDS.user.fields,
    ...KINDS.user.serverFields,
    xp: z.int(),
    streakCurrent: z.int(),
    streakBest: z.int(),
    // A tick's UTC offset can move its date one day outside the range of `dateSchema`.
    lastStreakDate: z.iso.date().nullable(),
  })
  .omit({ deleted: true });
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

/** The body of a 401 for a session that was lost when the server was restored from a backup. */
export const sessionLostSchema = z.object({ restored: z.literal(true) });
