import { createContext, use, useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** False until an Android `Modal`'s window has input focus. Before that it cannot show a keyboard. */
export const WindowFocusContext = createContext(true);

/**
 * Returns the `autoFocus` prop for the input at `inputRef`. If the window has no focus at mount, it
 * returns false and focuses the input once the window has.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus = false): boolean {
  const isWindowFocused = use(WindowFocusContext);
  const [isDeferred] = useState(autoFocus && !isWindowFocused);

  useEffect(() => {
    if (isDeferred && isWindowFocused) inputRef.current?.focus();
  }, [inputRef, isDeferred, isWindowFocused]);

  return autoFocus && !isDeferred;
}
