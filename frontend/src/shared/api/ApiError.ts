import { errorBodySchema, type ErrorCode } from '@dayfarer/core/api';

export const NEEDS_CONNECTION = 'Needs a connection.';
const SERVER_TROUBLE = 'Dayfarer is not answering properly. Try again in a moment.';

interface FailedAnswer {
  status: number;
  body: unknown;
  retryAfter?: string;
}

/** A failed call, with a message that can be shown to the user. */
export class ApiError extends Error {
  /** `unreachable` when no answer came. */
  readonly code: ErrorCode | 'unreachable';
  readonly fields: Record<string, string>;
  readonly retryAfterMs: number;
  readonly body: unknown;

  constructor(answer: FailedAnswer | null) {
    const problem = errorBodySchema.safeParse(answer?.body).data?.error;
    super(problem?.message ?? (answer ? SERVER_TROUBLE : NEEDS_CONNECTION));
    this.code = problem?.code ?? codeWithoutBody(answer);
    this.fields = problem?.fields ?? {};
    this.retryAfterMs = (Number(answer?.retryAfter) || 0) * 1000;
    this.body = answer?.body;
  }
}

/** Such an answer is a proxy's or a hotspot's, so even its 401 must not sign anyone out. */
function codeWithoutBody(answer: FailedAnswer | null): ApiError['code'] {
  if (!answer) return 'unreachable';
  return answer.status === 413 ? 'too_large' : 'unavailable';
}

export function hasCode(error: unknown, ...codes: ApiError['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
