import type { ReactNode } from 'react';
import type { PdfPreviewProps } from './pdfPreviewProps';

export const CAN_PREVIEW_PDF = navigator.pdfViewerEnabled;

export function PdfPreview({ uri, label, height, fallback }: PdfPreviewProps): ReactNode {
  if (!CAN_PREVIEW_PDF) return fallback;
  const style = { width: '100%', height, border: 0 };
  return <iframe title={label} src={`${uri}#toolbar=0&view=FitH`} style={style} />;
}
