import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { NEEDS_CONNECTION } from '@/shared/api';
import { useIsOnline, usePlans } from '@/shared/sync';
import { useCalendarExport } from '../model/useExports';
import { ExportActionRow } from './ExportActionRow';

export function CalendarExportRow({ trip }: { trip: Trip }): ReactNode {
  const mutation = useCalendarExport(trip);
  const isOnline = useIsOnline();
  const isOnServer = usePlans((plans) => plans.isOnServer('trip', trip));

  function getDisabledReason(): string | undefined {
    if (!isOnline) return NEEDS_CONNECTION;
    return isOnServer ? undefined : 'Ready once this trip has synced.';
  }

  return (
    <ExportActionRow
      icon="calendar-export"
      title="Calendar file"
      subtitle="An .ics file for any calendar app"
      disabledReason={getDisabledReason()}
      mutation={mutation}
    />
  );
}
