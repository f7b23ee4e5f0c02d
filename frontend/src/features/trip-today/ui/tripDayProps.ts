import type { CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';

export interface TripDayProps {
  trip: Trip;
  today: CalendarDate;
}
