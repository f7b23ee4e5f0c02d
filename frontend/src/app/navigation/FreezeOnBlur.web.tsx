import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, type ReactNode } from 'react';

const NEVER_RESOLVES = new Promise<never>(() => {});

/**
 * The browser's counterpart of `freezeOnBlur`. A suspended screen keeps its state, but is neither
 * redrawn nor within reach of a keyboard or a screen reader.
 */
export function FreezeOnBlur({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Suspense>
      <Gate isOpen={isFocused}>{children}</Gate>
    </Suspense>
  );
}

function Gate({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  return isOpen ? children : use(NEVER_RESOLVES);
}
