import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { useExpenseExport } from '../model/useExports';
import { ExportActionRow } from './ExportActionRow';

export function ExpenseExportRow({ trip }: { trip: Trip }): ReactNode {
  const mutation = useExpenseExport(trip);
  const hasExpenses = usePlans((plans) => plans.inTrip('expense', trip.id).length > 0);
  return (
    <ExportActionRow
      icon="table-large"
      title="Expenses spreadsheet"
      subtitle="A CSV file for Excel, Numbers or Sheets"
      disabledReason={hasExpenses ? undefined : 'This trip has no expenses yet.'}
      mutation={mutation}
    />
  );
}
