import { createContext, use } from 'react';

/** The `fontScale` from which a row has no room for text in several columns. */
export const LARGE_TEXT_MIN_SCALE = 1.5;

/** `maxFontSizeMultiplier` values for text that cannot wrap or scroll. */
export const MAX_FONT_SCALES = { header: 1.5, button: 1.5, tab: 1.3 } as const;

// A context, so that the rows of a long list do not each subscribe to `Dimensions`.
export const LargeTextContext = createContext(false);

export function useIsLargeText(): boolean {
  return use(LargeTextContext);
}
