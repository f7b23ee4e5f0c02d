import type { ReactNode } from 'react';
import type { PdfPreviewProps } from './pdfPreviewProps';

export function PdfPreview({ fallback }: PdfPreviewProps): ReactNode {
  return fallback;
}
