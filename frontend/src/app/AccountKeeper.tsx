import type { ReactNode } from 'react';
import { useReceiptSending } from '@/features/premium/model/useReceiptSending';
import { LostTripPrompt } from '@/features/sync-status/ui/LostTripPrompt';

/** Follows the account's purchases and memberships, whichever screen is open. */
export function AccountKeeper(): ReactNode {
  useReceiptSending();
  return <LostTripPrompt />;
}
