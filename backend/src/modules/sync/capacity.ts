import type { Problem } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import type { Scope } from '../records';

/** Returns the refusal of one more record in `scope`, or null if it has room. */
export function checkRecordCapacity({ id, ownerId, recordCount }: Scope): Problem | null {
  return id === ownerId
    ? checkCount(recordCount, LIMITS.accountRecords, 'An account', 'tasks, subtasks and routines')
    : checkCount(recordCount, LIMITS.tripRecords, 'A trip', 'items');
}

export function checkTripCapacity({ tripCount }: Scope): Problem | null {
  return checkCount(tripCount, LIMITS.accountTrips, 'An account', 'trips');
}

function checkCount(count: number, limit: number, holder: string, noun: string): Problem | null {
  if (count < limit) return null;
  return {
    code: 'too_large',
    message: `${holder} holds up to ${limit.toLocaleString('en-US')} ${noun}, counting deleted ones. This one stays on this device.`,
  };
}
