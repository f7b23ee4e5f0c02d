import type { CalendarDate } from '@dayfarer/core/dates';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useTripFiles } from '@/shared/files';
import { useServices, type FileSource, type PickedFile } from '@/shared/services';
import { runWithSystemSheet } from '@/shared/ui/systemSheet';
import { useToast } from '@/shared/ui/useToast';
import { attachPicked, type Placement, type Refused } from './attaching';

export type AttachingState =
  | { type: 'idle' }
  | { type: 'working'; done: number; total: number; cancel(): void }
  | { type: 'refused'; refused: Refused[] };

interface Attaching {
  state: AttachingState;
  attach(source: FileSource, dayDate: CalendarDate): Promise<void>;
  dismiss(): void;
}

export function useAttaching(tripId: string): Attaching {
  const { picker, temporary } = useServices().files;
  const files = useTripFiles();
  const toast = useToast();
  const [state, setState] = useState<AttachingState>({ type: 'idle' });

  // One after another, as each decoded photo takes a lot of memory.
  async function attachAll(picked: readonly PickedFile[], placement: Placement): Promise<void> {
    const waiting = [...picked];
    const cancel = (): void => waiting.splice(0).forEach(({ uri }) => temporary.release(uri));
    const refused: Refused[] = [];
    for (let file = waiting.shift(); file; file = waiting.shift()) {
      setState({ type: 'working', done: picked.indexOf(file), total: picked.length, cancel });
      const refusal = await attachPicked({ files, temporary }, file, placement, new Date());
      if (refusal) refused.push(refusal);
    }
    setState(refused.length > 0 ? { type: 'refused', refused } : { type: 'idle' });
  }

  return {
    state,
    dismiss: () => setState({ type: 'idle' }),
    async attach(source, dayDate) {
      const picked = await runWithSystemSheet(() => picker.pick(source)).catch(
        () => 'failed' as const
      );
      if (picked === 'failed') return toast('Nothing could be picked. Try again.');
      if (picked === 'denied') {
        const action = { label: 'Settings', onPress: () => void Linking.openSettings() };
        return toast('Allow Dayfarer to use the camera.', { action });
      }
      const kind = source === 'documents' ? 'document' : 'photo';
      await attachAll(picked, { tripId, dayDate, kind });
    },
  };
}
