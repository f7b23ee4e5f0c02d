import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';

interface AcceptOrDiscardProps {
  label?: string;
  canAccept?: boolean;
  onAccept: () => void;
  onDiscard: () => void;
}

/** The footer of a preview. */
export function AcceptOrDiscard(props: AcceptOrDiscardProps): ReactNode {
  const { label = 'Accept', canAccept = true, onAccept, onDiscard } = props;
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button variant="outlined" label="Discard" onPress={onDiscard} className="grow" />
      <Button label={label} disabled={!canAccept} onPress={onAccept} className="grow-[10]" />
    </View>
  );
}
