import type { CalendarDate } from '@dayfarer/core/dates';
import type { Attachment, Trip } from '@dayfarer/core/records';

export interface DayFilesProps {
  trip: Trip;
  /** Null for Unscheduled. */
  date: CalendarDate | null;
  onOpen: (attachment: Attachment) => void;
}
