import type { CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';

export interface TripTabProps {
  trip: Trip;
  /** False on a read-only trip. Collaborators can edit. */
  canEdit: boolean;
  /** The day that a link asked for. */
  date?: CalendarDate;
}
