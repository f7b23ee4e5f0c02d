import type { Action } from '@/shared/ui/action';

export const APP_UPDATE: { instruction: string; action?: Action } = {
  instruction: 'Reload while online to get the latest one.',
  action: { label: 'Reload', onPress: () => window.location.reload() },
};
