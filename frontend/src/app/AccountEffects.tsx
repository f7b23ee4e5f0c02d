import type { ReactNode } from 'react';
import { useReceiptSending } from '@/features/premium/model/useReceiptSending';
import { LostTripPrompt } from '@/features/sync-status/ui/LostTripPrompt';

/** Sends purchase receipts and reports lost trips, whichever screen is open. */
export function AccountEffects(): ReactNode {
  useReceiptSending();
  return <LostTripPrompt />;
}
