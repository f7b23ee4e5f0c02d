import { LIMITS } from '@dayfarer/core/limits';
import type { ReactNode } from 'react';
import { Banner } from '@/shared/ui/Banner';

const FOR_OWNER = `Read-only: your Premium ended, and the free plan holds ${LIMITS.freeTrips} trips.`;
const FOR_MEMBER = 'Read-only until this trip’s owner renews Premium or makes room for it.';

interface ReadOnlyBannerProps {
  isOwner: boolean;
  onRenew: () => void;
  className?: string;
}

export function ReadOnlyBanner({ isOwner, onRenew, className }: ReadOnlyBannerProps): ReactNode {
  return (
    <Banner
      tint="warn"
      icon="lock-outline"
      message={isOwner ? FOR_OWNER : FOR_MEMBER}
      action={isOwner ? { label: 'Renew', onPress: onRenew } : undefined}
      className={className}
    />
  );
}
