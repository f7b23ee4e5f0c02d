import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { Banner } from '@/shared/ui/Banner';
import { useNotSyncedCount } from '../model/useNotSyncedCount';

export function NotSyncedBanner({ onReview }: { onReview(): void }): ReactNode {
  const changeCount = useNotSyncedCount();
  if (changeCount === 0) return null;
  return (
    <Banner
      tint="warn"
      icon="cloud-alert-outline"
      message={`${countOf(changeCount, 'change is', 'changes are')} not saved to your account.`}
      action={{ label: 'Review', onPress: onReview }}
    />
  );
}
