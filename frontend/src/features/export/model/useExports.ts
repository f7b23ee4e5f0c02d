import { CALENDAR_MIME } from '@dayfarer/core/api';
import { localDate } from '@dayfarer/core/dates';
import { PDF } from '@dayfarer/core/files';
import type { Trip } from '@dayfarer/core/records';
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deviceLocale } from '@/shared/format/deviceLocale';
import { useServices, type RequestTarget } from '@/shared/services';
import { useWorkspace, type Workspace } from '@/shared/sync';
import { formatCsv } from './csv';
import { renderTripDocument, type SectionName } from './document/tripDocument';
import { buildExpenseTable } from './expenseTable';
import { collectTripRecords } from './tripRecords';

export type ExportMutation = UseMutationResult<void, Error, void>;
export type DocumentOutput = 'print' | 'pdf';

const ACCOUNT_EXPORT_KEY = ['account-export'];

export function useDocumentExport(
  trip: Trip,
  sectionNames: readonly SectionName[]
): UseMutationResult<void, Error, DocumentOutput> {
  const { plans } = useWorkspace();
  const { printer, sharing, temporary } = useServices().files;
  return useMutation({
    async mutationFn(output) {
      const html = renderTripDocument(collectTripRecords(plans(), trip), sectionNames);
      if (output === 'print' || !printer.renderPdf) return printer.printHtml(html);
      const uri = await printer.renderPdf(html);
      try {
        await sharing.share({ name: `${trip.name}.pdf`, mime: PDF, content: { uri } });
      } finally {
        temporary.release(uri);
      }
    },
  });
}

export function useCalendarExport({ id, name }: Trip): ExportMutation {
  const workspace = useWorkspace();
  const { sharing } = useServices().files;
  return useMutation({
    async mutationFn() {
      const content = await prepareDownload(workspace, `/trips/${id}/calendar`);
      await sharing.share({ name: `${name}.ics`, mime: CALENDAR_MIME, content });
    },
  });
}

export function useExpenseExport(trip: Trip): ExportMutation {
  const { plans } = useWorkspace();
  const { sharing } = useServices().files;
  return useMutation({
    async mutationFn() {
      const content = formatCsv(buildExpenseTable(collectTripRecords(plans(), trip)), deviceLocale);
      await sharing.share({ name: `${trip.name} expenses.csv`, mime: 'text/csv', content });
    },
  });
}

export function useAccountExport(): ExportMutation {
  const workspace = useWorkspace();
  const { sharing } = useServices().files;
  return useMutation({
    mutationKey: ACCOUNT_EXPORT_KEY,
    async mutationFn() {
      const content = await prepareDownload(workspace, '/me/export');
      const name = `Dayfarer ${localDate(new Date())}.zip`;
      await sharing.share({ name, mime: 'application/zip', content });
    },
  });
}

/** True while an account export that any screen started is still running. */
export function useIsExportingAccount(): boolean {
  return useIsMutating({ mutationKey: ACCOUNT_EXPORT_KEY }) > 0;
}

/** Syncs first, because the server generates the file at `path` from its own records. */
async function prepareDownload(workspace: Workspace, path: string): Promise<RequestTarget> {
  await workspace.syncNow();
  return workspace.api.getRequestTarget(path);
}
