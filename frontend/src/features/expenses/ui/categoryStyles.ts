import type { Expense } from '@dayfarer/core/records';
import { PALETTES, type Scheme } from '@/shared/theme/tokens';
import { tripColor } from '@/shared/theme/tripColor';
import type { IconName } from '@/shared/ui/Icon';

type Category = Expense['category'];

export const CATEGORY_ICONS: Record<Category, IconName> = {
  lodging: 'bed-outline',
  transport: 'train-car',
  food: 'silverware-fork-knife',
  activity: 'ticket-outline',
  other: 'shopping-outline',
};

const TRIP_COLOR_INDEXES = { lodging: 2, transport: 1, food: 4, activity: 3 };

export function categoryColor(category: Category, scheme: Scheme): string {
  if (category === 'other') return PALETTES[scheme].edge;
  const { base, glow } = tripColor(TRIP_COLOR_INDEXES[category]);
  return scheme === 'dark' ? glow : base;
}
