import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { Banner } from '@/shared/ui/Banner';

interface NeedsRateBannerProps<Item> {
  /** Such as "The total leaves out". */
  lead: string;
  noun: 'expense' | 'payment';
  needingRate: readonly Item[];
  /** Left out on a read-only trip. */
  onOpen?: (item: Item) => void;
}

export function NeedsRateBanner<Item>({
  lead,
  noun,
  needingRate,
  onOpen,
}: NeedsRateBannerProps<Item>): ReactNode {
  const [first, second] = needingRate;
  if (!first) return null;
  return (
    <Banner
      tint="warn"
      message={`${lead} ${countOf(needingRate.length, noun)} that ${second ? 'need' : 'needs'} a rate.`}
      action={onOpen && { label: 'Add rate', onPress: () => onOpen(first) }}
      className="mt-3"
    />
  );
}
