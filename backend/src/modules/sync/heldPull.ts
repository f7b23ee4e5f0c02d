import type { PullLayout } from '@dayfarer/core/api';
import type { Services } from '../../services';
import type { Cursor } from './cursor';
import { pull, type SerializedPullAnswer } from './pull';

/**
 * Holds a priority user's pull until it has news or `until` aborts, and then reads it afresh. It has
 * no database connection while it waits.
 */
export async function heldPull(
  services: Services,
  userId: string,
  cursor: Cursor,
  layout: PullLayout,
  until: AbortSignal
): Promise<SerializedPullAnswer> {
  let wake = (): void => undefined;
  // Subscribing before the first read leaves no moment in which a change goes unnoticed.
  const scopeIds = cursor.scopes.map(([id]) => id);
  const unsubscribe = services.changes.subscribe(scopeIds, () => wake());
  until.addEventListener('abort', () => wake());
  try {
    for (;;) {
      const isLastRead = until.aborted;
      const woken = new Promise<void>((resolve) => {
        wake = resolve;
      });
      const { answer, hasPriority } = await pull(services, userId, cursor, layout);
      if (isLastRead || !hasPriority || hasChanges(answer)) return answer;
      await woken;
    }
  } finally {
    unsubscribe();
  }
}

function hasChanges({ batches, removedTripIds, more }: SerializedPullAnswer): boolean {
  return batches.length > 0 || removedTripIds.length > 0 || more;
}
