import type { ReactNode } from 'react';
import { CalendarExportRow } from '@/features/export/ui/CalendarExportRow';
import { ExpenseExportRow } from '@/features/export/ui/ExpenseExportRow';
import { PrintOptions } from '@/features/export/ui/PrintOptions';
import { useTrip } from '@/features/trips/model/useTrip';
import type { PageProps } from '@/shared/navigation/routes';
import { Card } from '@/shared/ui/Card';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { StackScreen } from '@/shared/ui/StackScreen';
import { TripUnavailable } from '../trip/TripUnavailable';

export function TripExportPage({ route }: PageProps<'TripExport'>): ReactNode {
  const state = useTrip(route.params.tripId);
  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} />;
  }
  return (
    <StackScreen title="Print or export" testID="export-trip-screen">
      <SectionHeading title="On paper or as a PDF" first />
      <PrintOptions trip={state.trip} />
      <SectionHeading title="For other apps" />
      <Card divided>
        <CalendarExportRow trip={state.trip} />
        <ExpenseExportRow trip={state.trip} />
      </Card>
    </StackScreen>
  );
}
