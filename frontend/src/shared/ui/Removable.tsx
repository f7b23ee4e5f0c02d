import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import type { Tone } from './tones';

interface RemovableProps {
  label: string;
  onRemove: (() => void) | undefined;
  tone: Tone;
  children: ReactNode;
}

/** Lays a remove button over the right end of a chip or a field. */
export function Removable({ label, onRemove, tone, children }: RemovableProps): ReactNode {
  return (
    <View className="max-w-full justify-center">
      {children}
      {onRemove && (
        <IconButton
          icon="close"
          size={16}
          tone={tone}
          label={label}
          onPress={onRemove}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
