import { printAsync, printToFileAsync } from 'expo-print';
import { deviceLocale } from '../../src/shared/format/deviceLocale';
import type { Printer } from '../../src/shared/services';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'VE'];
// All sizes are in points.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const PAGE_OPTIONS = {
  ...(LETTER_REGIONS.includes(deviceLocale.regionCode ?? '') ? LETTER_SIZE : A4_SIZE),
  // Applies to iOS only. Android uses the document's `@page` margins.
  margins: { top: 45, right: 45, bottom: 50, left: 45 },
};
/** iOS rejects with this code when the user dismisses the print dialog. */
const DISMISSED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  printHtml: (html) =>
    printAsync({ html, ...PAGE_OPTIONS }).catch((error: { code?: string }) => {
      if (error.code !== DISMISSED_ERROR_CODE) throw error;
    }),
  renderPdf: async (html) => (await printToFileAsync({ html, ...PAGE_OPTIONS })).uri,
};
