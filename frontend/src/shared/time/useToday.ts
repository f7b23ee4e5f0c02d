import { localDate, type CalendarDate } from '@dayfarer/core/dates';
import { useSyncExternalStore } from 'react';
import { watchClock } from './watchClock';

const readToday = (): CalendarDate => localDate(new Date());

/** The device's local date. It rolls over at midnight, on return to the app and with the zone. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(watchClock, readToday);
}
