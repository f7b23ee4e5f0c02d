import type { Ref } from '@dayfarer/core/records';
import type { RequestTarget } from '@/shared/services';
import type { Workspace } from '@/shared/sync';

/** How often a transfer is tried before the user is asked to retry. */
export const MAX_ATTEMPTS = 3;

export const STORAGE_FULL = 'This device’s storage is full. Free up some space and try again.';

export function getContentTarget(
  { api }: Workspace,
  { tripId, id }: Ref<'attachment'>
): RequestTarget {
  return api.getRequestTarget(`/trips/${tripId}/attachments/${id}/content`);
}

export function isOnline({ connection }: Workspace): boolean {
  return connection.getState().link === 'online';
}

/** Aborts `transfer` when the device goes offline, so that a dead socket cannot block the queue. */
export async function runWhileConnected<Result>(
  { connection }: Workspace,
  sessionSignal: AbortSignal,
  transfer: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const unsubscribe = connection.subscribe(({ link }) => link === 'offline' && abort());
  sessionSignal.addEventListener('abort', abort);
  if (sessionSignal.aborted) abort();
  try {
    return await transfer(controller.signal);
  } finally {
    unsubscribe();
    sessionSignal.removeEventListener('abort', abort);
  }
}
