import { createContext, use } from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

export const DISCARD_QUESTION: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

export const ConfirmContext = createContext<Confirm | null>(null);

/** `if (await confirm({ … }))`. Dismissing the question counts as no. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return confirm;
}
