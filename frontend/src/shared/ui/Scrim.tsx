import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

/** Dims the app behind a sheet or a question. Keyboards and screen readers use a button instead. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-black/40 web:cursor-default"
    />
  );
}
