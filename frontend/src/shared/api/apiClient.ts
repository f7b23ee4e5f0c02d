import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 20_000;

export interface Api {
  /** Makes a call and checks its answer. Fails with an `ApiError`, unless it was aborted. */
  fetch<Answer>(schema: z.ZodType<Answer>, request: AxiosRequestConfig): Promise<Answer>;
  /** The same, for a call whose answer holds nothing. */
  send(request: AxiosRequestConfig): Promise<void>;
  /** The address and headers for a transfer that the platform makes itself, such as a file's. */
  target(path: string): { url: string; headers: Record<string, string> };
}

interface ApiOptions {
  baseUrl: string;
  session?: { token: string; onExpired(error: ApiError): void };
}

export function createApi({ baseUrl, session }: ApiOptions): Api {
  const headers: Record<string, string> = session
    ? { Authorization: `Bearer ${session.token}` }
    : {};
  const http = create({ baseURL: baseUrl, timeout: TIMEOUT_MS, headers });

  async function call(request: AxiosRequestConfig): Promise<unknown> {
    try {
      return (await http.request(request)).data;
    } catch (cause) {
      if (!isAxiosError(cause)) throw cause;
      const { response } = cause;
      if (isCancel(cause)) throw cause;
      const error = new ApiError(
        response
          ? {
              status: response.status,
              body: response.data,
              retryAfter: response.headers['retry-after'],
            }
          : null
      );
      if (error.code === 'unauthorized') session?.onExpired(error);
      throw error;
    }
  }

  return {
    async fetch(schema, request) {
      const answer = schema.safeParse(await call(request));
      if (!answer.success) throw new ApiError({ status: 502, body: null });
      return answer.data;
    },
    async send(request) {
      await call(request);
    },
    target: (path) => ({ url: http.getUri({ url: path }), headers }),
  };
}
