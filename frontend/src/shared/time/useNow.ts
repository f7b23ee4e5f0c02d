import { useSyncExternalStore } from 'react';
import { MINUTE_MS, watchClock } from './watchClock';

let latest = { minute: new Date(0), zoneOffset: 0 };

function readMinute(): Date {
  const minute = new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
  const zoneOffset = minute.getTimezoneOffset();
  if (minute.getTime() !== latest.minute.getTime() || zoneOffset !== latest.zoneOffset) {
    latest = { minute, zoneOffset };
  }
  return latest.minute;
}

/** The start of the current minute: the same object until the minute or the zone changes. */
export function useNow(): Date {
  return useSyncExternalStore(watchClock, readMinute);
}
