import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { memoizeControl } from './memoizeControl';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Dims the app behind a sheet or a question. Keyboards and screen readers use a button instead. */
export const Scrim = memoizeControl(function Scrim({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  // The second tap of a double tap on the opening control lands here, and must not close the overlay.
  const acceptsPress = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => (acceptsPress.current = true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => {
        if (acceptsPress.current) onPress();
      }}
      className="absolute inset-0 bg-black/40 web:cursor-default"
    />
  );
});
