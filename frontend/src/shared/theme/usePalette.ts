import { createContext, use } from 'react';
import { PALETTES, type Palette, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** Colour values, for what a class name cannot reach: drawings and other libraries' views. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
