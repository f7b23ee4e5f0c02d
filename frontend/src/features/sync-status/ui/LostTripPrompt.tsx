import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Dialog } from '@/shared/ui/Dialog';
import type { LostWork } from '../model/lostWork';
import { useLostWork } from '../model/useLostWork';
import { useLostWorkActions } from '../model/useLostWorkActions';
import { LostWorkRows } from './LostWorkRows';

/** Offers to save the unsent work of an inaccessible trip, on every launch until it is discarded. */
export function LostTripPrompt(): ReactNode {
  const [dismissedTripIds, setDismissedTripIds] = useState<string[]>([]);
  const work = useLostWork().find(({ tripId }) => !dismissedTripIds.includes(tripId));
  if (!work) return null;

  const dismissPrompt = (): void => setDismissedTripIds([...dismissedTripIds, work.tripId]);
  return <LostTripDialog work={work} onClose={dismissPrompt} />;
}

function LostTripDialog({ work, onClose }: { work: LostWork; onClose: () => void }): ReactNode {
  const { lossReason = 'You no longer have this trip.' } = work;
  const { discardWork } = useLostWorkActions(work);

  function handleDiscard(): Promise<void> {
    onClose();
    return discardWork();
  }

  return (
    <Dialog
      title={`Save your work on “${work.tripName}”?`}
      message={`${lossReason} This work stays under Sync in Profile until you discard it.`}
      onClose={onClose}
    >
      <Card>
        <LostWorkRows work={work} />
      </Card>
      <Button variant="outlined" label="Keep for now" className="mt-2" onPress={onClose} />
      <Button variant="danger" label="Discard" onPress={handleDiscard} />
    </Dialog>
  );
}
