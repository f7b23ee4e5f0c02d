import { z } from 'zod';
import { LIMITS } from '../limits';
import { labelSchema } from '../records';

export const supportRequestSchema = z.object({
  subject: labelSchema(LIMITS.titleLength, 'Say in a few words what it is about.'),
  message: labelSchema(LIMITS.noteLength, 'Tell us what happened.'),
});
export type SupportRequest = z.output<typeof supportRequestSchema>;
