import { addDays, type CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { useToday } from '@/shared/time/useToday';
import { PickerField } from '@/shared/ui/PickerField';
import { describeLead, linkTo, listLeadOptions } from '../model/tripTodos';

interface LeadFieldProps {
  trip: Trip;
  dueDate: CalendarDate | null;
  onChange: (dueDate: CalendarDate) => void;
  appearance?: 'field' | 'chip';
  hint?: string;
}

/** A to-do's date, picked as so many days before departure. */
export function LeadField({ trip, dueDate, onChange, ...field }: LeadFieldProps): ReactNode {
  const { daysBeforeTrip } = linkTo(trip, dueDate);
  const today = useToday();
  const options = listLeadOptions(trip, today).map((days) => {
    const date = addDays(trip.startDate, -days);
    return { value: date, label: describeLead(days), detail: formatDate(date) };
  });
  return (
    <PickerField
      {...field}
      label="Before the trip"
      icon="airplane-takeoff"
      options={options}
      value={dueDate ?? undefined}
      text={daysBeforeTrip === null ? undefined : describeLead(daysBeforeTrip)}
      onChange={onChange}
    />
  );
}
