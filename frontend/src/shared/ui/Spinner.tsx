import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme/usePalette';

export function Spinner({ label = 'Loading' }: { label?: string }): ReactNode {
  return <ActivityIndicator aria-label={label} color={usePalette().brand} />;
}
