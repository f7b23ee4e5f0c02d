import type { ReactNode } from 'react';
import { hasCode, messageOf } from '../api';
import { Banner } from './Banner';

interface ErrorBannerProps {
  /** From a failed call. Nothing is drawn without one. */
  error: unknown;
  onRetry: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  if (!error) return null;
  return (
    <Banner
      tint="bad"
      icon={hasCode(error, 'unreachable') ? 'cloud-off-outline' : undefined}
      message={messageOf(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
