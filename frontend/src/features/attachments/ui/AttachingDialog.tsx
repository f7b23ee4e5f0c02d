import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import type { AttachingState } from '../model/useAttaching';

interface AttachingDialogProps {
  state: AttachingState;
  onDismiss: () => void;
}

/** Progress while several files are added, and then any that could not be. */
export function AttachingDialog({ state, onDismiss }: AttachingDialogProps): ReactNode {
  if (state.type === 'working' && state.total > 1) {
    return (
      <Dialog title={`Adding ${state.done + 1} of ${state.total}`} onClose={state.cancel}>
        <ProgressBar label="Files added" share={state.done / state.total} className="mb-3" />
        <Button variant="outlined" label="Cancel" onPress={state.cancel} />
      </Dialog>
    );
  }
  if (state.type !== 'refused') return null;
  return (
    <Dialog
      title={`${countOf(state.refused.length, 'file was', 'files were')} not attached`}
      onClose={onDismiss}
    >
      {state.refused.map(({ name, reason }, index) => (
        <View key={index} className="pb-2">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary">{reason}</Text>
        </View>
      ))}
      <Button label="OK" onPress={onDismiss} />
    </Dialog>
  );
}
