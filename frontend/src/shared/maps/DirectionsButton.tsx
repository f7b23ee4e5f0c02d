import type { ReactNode } from 'react';
import { IconButton } from '@/shared/ui/IconButton';
import type { DirectionsTarget } from './directionsLink';
import { useDirections } from './useDirections';

export function DirectionsButton({ to }: { to: DirectionsTarget }): ReactNode {
  const openDirections = useDirections();
  return (
    <IconButton
      icon="directions"
      tone="brandText"
      label={`Directions to ${to.text}`}
      onPress={() => openDirections(to)}
    />
  );
}
