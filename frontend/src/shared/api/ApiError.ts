import { errorBodySchema, type ErrorCode } from '@dayfarer/core/api';

export const NEEDS_CONNECTION = 'Needs a connection.';
const SERVER_ERROR_MESSAGE = 'Dayfarer is not answering properly. Try again in a moment.';

interface ErrorResponse {
  status: number;
  body: unknown;
  retryAfter?: string;
}

/** A failed call, with a message that can be shown to the user. */
export class ApiError extends Error {
  /** `unreachable` if there was no response. */
  readonly code: ErrorCode | 'unreachable';
  readonly fields: Record<string, string>;
  readonly retryAfterMs: number;
  readonly body: unknown;

  constructor(response: ErrorResponse | null) {
    const bodyError = errorBodySchema.safeParse(response?.body).data?.error;
    super(bodyError?.message ?? (response ? SERVER_ERROR_MESSAGE : NEEDS_CONNECTION));
    this.code = bodyError?.code ?? getFallbackCode(response);
    this.fields = bodyError?.fields ?? {};
    this.retryAfterMs = (Number(response?.retryAfter) || 0) * 1000;
    this.body = response?.body;
  }
}

/**
 * A response without an error body comes from a proxy or captive portal, so its 401 is not ours.
 */
function getFallbackCode(response: ErrorResponse | null): ApiError['code'] {
  if (!response) return 'unreachable';
  return response.status === 413 ? 'too_large' : 'unavailable';
}

export function hasCode(error: unknown, ...codes: ApiError['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
