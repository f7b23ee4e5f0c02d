import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { MOTION_MS } from '../theme/tokens';

export interface SheetControl {
  closing: boolean;
  /** Slides the sheet away without asking. */
  close: () => void;
}

/** A sheet is open while it is mounted. `onClosed` unmounts it, once it has slid away. */
export function useSheet(onClosed: () => void): SheetControl {
  const [closing, setClosing] = useState(false);
  const finish = useEffectEvent(() => {
    onClosed();
    setClosing(false);
  });

  useEffect(() => {
    if (!closing) return;
    const timer = setTimeout(() => finish(), MOTION_MS);
    return () => clearTimeout(timer);
  }, [closing]);

  const close = useCallback(() => {
    Keyboard.dismiss();
    setClosing(true);
  }, []);

  return { closing, close };
}
