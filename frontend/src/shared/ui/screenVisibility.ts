import { createContext } from 'react';

/** False inside a screen that the web build keeps mounted behind another. */
export const ScreenVisibilityContext = createContext(true);
