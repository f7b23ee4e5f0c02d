import { useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts `children` one frame after its siblings, so that a tap which opens a screen or a sheet is
 * answered without waiting for the body.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  // Not `useDeferredValue`: its time-sliced render takes longer, and each other update restarts it.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsReady(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isReady ? children : null;
}
