import type { ErrorCode, Problem } from '@dayfarer/core/api';
import type { FieldErrors } from '@dayfarer/core/records';

interface Details {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
  /** Sent beside `error` in the body. */
  extra?: Record<string, unknown>;
  cause?: unknown;
}

/** A refusal whose message is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {}
  ) {
    super(message, { cause: details.cause });
  }
}

export function createValidationProblem(fields: FieldErrors): Problem {
  const [message = 'This value is not allowed.'] = Object.values(fields);
  return { code: 'invalid', message, fields };
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Sign in to go on.');
}
