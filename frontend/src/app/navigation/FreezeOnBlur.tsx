import type { ReactNode } from 'react';

/** On phones the navigators' `freezeOnBlur` does this, and waits for their transitions. */
export function FreezeOnBlur({ children }: { children: ReactNode }): ReactNode {
  return children;
}
