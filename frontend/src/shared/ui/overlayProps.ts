import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  role: 'dialog' | 'alertdialog';
  /** Escape, Android's back button or VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}
