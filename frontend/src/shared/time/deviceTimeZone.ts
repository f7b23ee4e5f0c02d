import { timeZoneSchema } from '@dayfarer/core/records';
import { getCalendars } from 'expo-localization';

/** The IANA name of the zone that the device is in right now. */
export function deviceTimeZone(): string {
  return timeZoneSchema.safeParse(getCalendars()[0].timeZone).data ?? 'UTC';
}
