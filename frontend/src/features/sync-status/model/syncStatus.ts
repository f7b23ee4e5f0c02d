import { countOf } from '@dayfarer/core/text';
import type { IconName } from '@/shared/ui/Icon';
import type { Tint } from '@/shared/ui/tones';

interface SyncFacts {
  link: 'online' | 'offline' | 'failing';
  pendingCount: number;
  refusedCount: number;
  hasSynced: boolean;
}

export interface SyncStatus {
  label: string;
  explanation: string;
  icon: IconName;
  tint: Tint;
}

/** The one thing that most needs saying about sync. */
export function describeSync({
  link,
  pendingCount,
  refusedCount,
  hasSynced,
}: SyncFacts): SyncStatus {
  const waiting =
    pendingCount > 0
      ? `${countOf(pendingCount, 'change is', 'changes are')} waiting on this device.`
      : 'You can keep planning.';

  if (refusedCount > 0) {
    return {
      label: 'Needs attention',
      explanation: `${countOf(refusedCount, 'change')} could not be synced.`,
      icon: 'cloud-alert-outline',
      tint: 'warn',
    };
  }
  if (link === 'offline') {
    return {
      label: 'Offline',
      explanation: `${waiting} Sync resumes when you are back online.`,
      icon: 'cloud-off-outline',
      tint: 'neutral',
    };
  }
  if (link === 'failing') {
    return {
      label: 'Delayed',
      explanation: `${waiting} Dayfarer is having trouble syncing, and keeps trying.`,
      icon: 'cloud-clock-outline',
      tint: 'warn',
    };
  }
  if (pendingCount > 0 || !hasSynced) {
    return { label: 'Syncing', explanation: waiting, icon: 'cloud-sync-outline', tint: 'neutral' };
  }
  return {
    label: 'Up to date',
    explanation:
      'Your plans are saved to your account, and reach your other devices by themselves.',
    icon: 'cloud-check-outline',
    tint: 'good',
  };
}
