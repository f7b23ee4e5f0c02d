import { useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlayProps';
import { WindowFocusContext } from './useAutoFocus';

// The dialog window gains input focus shortly after `onShow`, and React Native has no event for it.
const WINDOW_FOCUS_DELAY_MS = 150;

/** A transparent, edge-to-edge `Modal` that tells its inputs when they can show the keyboard. */
export function AndroidModal({
  onRequestClose,
  children,
}: Pick<OverlayProps, 'onRequestClose' | 'children'>): ReactNode {
  const [isShown, setIsShown] = useState(false);
  const [isWindowFocused, setIsWindowFocused] = useState(false);

  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setIsWindowFocused(true), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      <WindowFocusContext value={isWindowFocused}>{children}</WindowFocusContext>
    </Modal>
  );
}
