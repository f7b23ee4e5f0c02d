import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { memoizeControl } from './memoizeControl';

/** Dims the app behind a sheet or a question. Keyboards and screen readers use a button instead. */
export const Scrim = memoizeControl(function Scrim({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-black/40 web:cursor-default"
    />
  );
});
