import type { ReactNode } from 'react';
import { NEEDS_CONNECTION } from '@/shared/api';
import { Banner } from '@/shared/ui/Banner';

export function OfflineNotice(): ReactNode {
  return <Banner tint="warn" icon="cloud-off-outline" message={NEEDS_CONNECTION} />;
}
