import type { Action } from '@/shared/ui/action';

/** How the user gets the latest version. The app cannot update itself on a phone. */
export const APP_UPDATE: { instruction: string; action?: Action } = {
  instruction: 'Get the latest one from your app store.',
};
