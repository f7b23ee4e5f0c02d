import type { IconName } from '@/shared/ui/Icon';
import type { RideKind } from '../model/stopForm';

export const RIDE_ICONS: Record<RideKind, IconName> = {
  flight: 'airplane',
  train: 'train',
  other: 'bus',
};
