import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 20_000;

export interface Api {
  /** Validates the response body with `schema`. Rejects with an `ApiError` unless aborted. */
  fetch<Body>(schema: z.ZodType<Body>, request: AxiosRequestConfig): Promise<Body>;
  /** Like `fetch`, for a response with no body. */
  send(request: AxiosRequestConfig): Promise<void>;
  /** The URL and headers for a request that the platform sends itself, such as a file upload. */
  getRequestTarget(path: string): { url: string; headers: Record<string, string> };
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

  async function sendRequest(request: AxiosRequestConfig): Promise<unknown> {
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
      const parsed = schema.safeParse(await sendRequest(request));
      if (!parsed.success) throw new ApiError({ status: 502, body: null });
      return parsed.data;
    },
    async send(request) {
      await sendRequest(request);
    },
    getRequestTarget: (path) => ({ url: http.getUri({ url: path }), headers }),
  };
}
