import { countOf } from '@dayfarer/core/text';
import { useState, type ReactNode } from 'react';
import { useNotSynced } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { groupTitle } from '../model/refusedWork';
import { useRefusedWorkActions } from '../model/useRefusedWorkActions';

/** Offers to save the unsent work of a trip that is gone. It asks at each start until discarded. */
export function LostTripPrompt(): ReactNode {
  const actions = useRefusedWorkActions();
  const [putOff, setPutOff] = useState<(string | undefined)[]>([]);
  const group = useNotSynced().find(
    ({ isTripLost, tripId }) => isTripLost && !putOff.includes(tripId)
  );
  if (!group) return null;

  const close = (): void => setPutOff([...putOff, group.tripId]);
  return (
    <Dialog
      title={`Save your work on “${groupTitle(group)}”?`}
      message={`You no longer have this trip, and ${countOf(group.changes.length, 'change')} of yours never reached it.`}
      onClose={close}
    >
      <Button
        label="Copy as text"
        onPress={() => {
          close();
          actions.copy(group);
        }}
      />
      <Button variant="outlined" label="Later" onPress={close} />
      <Button
        variant="danger"
        label="Discard"
        onPress={() => {
          close();
          actions.discard(group);
        }}
      />
    </Dialog>
  );
}
