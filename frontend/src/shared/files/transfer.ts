import type { Ref } from '@dayfarer/core/records';
import type { Target } from '@/shared/services';
import type { Workspace } from '@/shared/sync';

/** How often a transfer is tried before the user is asked to retry. */
export const ATTEMPTS = 3;

export const STORAGE_FULL = 'This device’s storage is full. Free up some space and try again.';

export function contentOf({ api }: Workspace, { tripId, id }: Ref<'attachment'>): Target {
  return api.target(`/trips/${tripId}/attachments/${id}/content`);
}

export function isOnline({ connection }: Workspace): boolean {
  return connection.getState().link === 'online';
}

/** Ends a transfer when the connection goes, so that a dead socket cannot hold up its queue. */
export async function whileConnected<Result>(
  { connection }: Workspace,
  session: AbortSignal,
  transfer: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const control = new AbortController();
  const abort = (): void => control.abort();
  const unsubscribe = connection.subscribe(({ link }) => link === 'offline' && abort());
  session.addEventListener('abort', abort);
  if (session.aborted) abort();
  try {
    return await transfer(control.signal);
  } finally {
    unsubscribe();
    session.removeEventListener('abort', abort);
  }
}
