import { createContext } from 'react';

/** Says whether the surrounding row is being swiped. A mouse swipe ends in a click to ignore. */
export const SwipeGuardContext = createContext<() => boolean>(() => false);
