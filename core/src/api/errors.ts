import { z } from 'zod';

/** Every error code, with the HTTP status that it is sent with. */
export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  forbidden: 403,
  premium_required: 403,
  owner_not_premium: 403,
  read_only: 403,
  not_found: 404,
  clock_ahead: 409,
  conflict: 409,
  already_member: 409,
  already_invited: 409,
  erased: 410,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const problemSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.output<typeof problemSchema>;

export const errorBodySchema = z.object({ error: problemSchema });
