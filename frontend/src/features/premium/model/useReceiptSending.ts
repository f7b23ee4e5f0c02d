import { useEffect } from 'react';
import { createMutex, useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/sync';
import { sendReceipt, unsentPurchase } from './receipts';

/** After each sync, tells the server of any purchase, renewal or lapse that it has not heard of. */
export function useReceiptSending(): void {
  const { billing } = useServices();
  const workspace = useWorkspace();

  useEffect(() => {
    if (!billing) return;
    const runExclusive = createMutex();
    const send = async (): Promise<void> => {
      const purchase = await unsentPurchase(workspace, billing);
      if (purchase) await sendReceipt(workspace, purchase);
    };
    // What fails now is still unsent after the next sync.
    const trySending = (): void => void runExclusive(send).catch(() => undefined);

    trySending();
    return workspace.connection.subscribe((now, before) => {
      if (now.lastSyncedAt !== before.lastSyncedAt) trySending();
    });
  }, [billing, workspace]);
}
