import { fetch } from 'expo/fetch';
import { z } from 'zod';
import { ApiError } from '../../src/shared/api';
import { parseStoredJson, type RequestTarget } from '../../src/shared/services';

export function throwUnreachableError(): never {
  throw new ApiError(null);
}

export function createApiError(
  status: number,
  text: string,
  headers: Pick<Headers, 'get'>
): ApiError {
  const retryAfter = headers.get('retry-after') ?? undefined;
  return new ApiError({ status, body: parseStoredJson(text, z.unknown()), retryAfter });
}

/** Resolves with a successful response whose body is unread, or rejects with an `ApiError`. */
export async function requestFile(
  { url, headers }: RequestTarget,
  signal?: AbortSignal
): ReturnType<typeof fetch> {
  const response = await fetch(url, { headers, signal }).catch(throwUnreachableError);
  if (response.ok) return response;
  throw createApiError(
    response.status,
    await response.text().catch(throwUnreachableError),
    response.headers
  );
}
