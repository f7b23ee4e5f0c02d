import type { ReactNode } from 'react';
import type { PdfPreviewProps } from './pdfPreviewProps';

export const CAN_PREVIEW_PDF: boolean = false;

export function PdfPreview({ fallback }: PdfPreviewProps): ReactNode {
  return fallback;
}
