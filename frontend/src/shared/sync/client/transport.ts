import {
  decodePullResponse,
  MAX_WAIT_MS,
  pullResponseSchema,
  pushAnswerSchema,
  type Change,
  type PullAnswer,
  type PullRequest,
  type PushAnswer,
} from '@dayfarer/core/api';
import type { Ref } from '@dayfarer/core/records';
import { removeMember, type Api } from '@/shared/api';

// Long enough for a full batch on a poor mobile connection.
const TIMEOUT_MS = 45_000;

export interface Transport {
  push(changes: readonly Change[], signal: AbortSignal): Promise<PushAnswer>;
  pull(request: PullRequest, signal: AbortSignal): Promise<PullAnswer>;
  removeMember(traveller: Ref<'traveller'>, signal: AbortSignal): Promise<void>;
}

export function createTransport(api: Api): Transport {
  return {
    push: (changes, signal) =>
      api.fetch(pushAnswerSchema, {
        method: 'POST',
        url: '/sync/push',
        data: { changes },
        timeout: TIMEOUT_MS,
        signal,
      }),
    pull: (request, signal) =>
      api
        .fetch(pullResponseSchema, {
          method: 'POST',
          url: '/sync/pull',
          data: { ...request, layout: 'columns' } satisfies PullRequest,
          timeout: TIMEOUT_MS + (request.wait ? MAX_WAIT_MS : 0),
          signal,
        })
        .then(decodePullResponse),
    removeMember: (traveller, signal) => removeMember(api, traveller, signal),
  };
}
