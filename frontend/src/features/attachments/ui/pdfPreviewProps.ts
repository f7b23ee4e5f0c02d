import type { ReactNode } from 'react';

export interface PdfPreviewProps {
  uri: string;
  label: string;
  height: number;
  /** Shown where the platform cannot draw a PDF in place. */
  fallback: ReactNode;
}
