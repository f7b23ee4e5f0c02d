import { tripScopeOf, type FieldValues, type Kind } from '@dayfarer/core/records';
import { TRIP_LOST_CODE, type Entry } from './storage/Outbox';
import type { Plans } from './view/plans';

export interface RefusedChange {
  id: string;
  kind: Kind;
  recordId: string;
  title: string | null;
  fields: FieldValues;
  reason: string;
}

/** One scope's refused changes, which Retry and Discard treat as a whole. */
export interface NotSyncedGroup {
  /** Undefined for the user's own tasks and routines. */
  tripId: string | undefined;
  tripName: string | null;
  /** The trip is gone, so the work can be saved but no longer sent. */
  isTripLost: boolean;
  /** Why the trip is gone, if known. */
  lossReason?: string;
  changes: RefusedChange[];
}

export function groupRefused(
  refused: readonly Entry[],
  plans: Pick<Plans, 'find' | 'hasPulled' | 'isOnServer'>
): NotSyncedGroup[] {
  const groups = new Map<string | undefined, NotSyncedGroup>();
  for (const { id, change, refusal } of refused) {
    if (!refusal) continue;
    const tripId = tripScopeOf(change);
    // After a 401 the outbox exists without the trips, until the first pull completes.
    const isTripLost =
      plans.hasPulled && tripId !== undefined && !plans.find('trip', { id: tripId });
    const group = groups.get(tripId) ?? { tripId, tripName: null, isTripLost, changes: [] };
    const { kind, id: recordId, fields } = change;
    // The server answers `not_found` for every record of a trip whose creation it refused.
    const isBlockedByTrip =
      refusal.code === 'not_found' &&
      tripId !== undefined &&
      !isTripLost &&
      !plans.isOnServer('trip', { id: tripId });
    group.tripName ??= refusal.tripName;
    if (refusal.code === TRIP_LOST_CODE) group.lossReason ??= refusal.message;
    group.changes.push({
      id,
      kind,
      recordId,
      title: refusal.title,
      fields,
      reason: isBlockedByTrip ? 'This syncs as soon as its trip does.' : refusal.message,
    });
    groups.set(tripId, group);
  }
  return [...groups.values()];
}
