import { createContext } from 'react';

/** True while the surrounding row is being swiped. A mouse swipe ends in a spurious click. */
export const SwipeGuardContext = createContext(false);
