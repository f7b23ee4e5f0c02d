import { fetch } from 'expo/fetch';
import { z } from 'zod';
import { ApiError } from '../../src/shared/api';
import { parseStored, type Target } from '../../src/shared/services';

export function noAnswer(): never {
  throw new ApiError(null);
}

export function refusal(status: number, text: string, headers: Pick<Headers, 'get'>): ApiError {
  const retryAfter = headers.get('retry-after') ?? undefined;
  return new ApiError({ status, body: parseStored(text, z.unknown()), retryAfter });
}

/** A good answer, with its body still to be read. */
export async function requestFile(
  { url, headers }: Target,
  signal?: AbortSignal
): ReturnType<typeof fetch> {
  const answer = await fetch(url, { headers, signal }).catch(noAnswer);
  if (answer.ok) return answer;
  throw refusal(answer.status, await answer.text().catch(noAnswer), answer.headers);
}
