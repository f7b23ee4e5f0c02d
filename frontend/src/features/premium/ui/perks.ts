import { LIMITS } from '@dayfarer/core/limits';
import type { Perk } from '@/shared/navigation/routes';
import type { IconName } from '@/shared/ui/Icon';

interface PerkText {
  id: Perk | 'priority';
  icon: IconName;
  title: string;
  detail: string;
  /** Leads the Paywall when the user reached for this. */
  headline?: string;
}

export const PERKS: readonly PerkText[] = [
  {
    id: 'trips',
    icon: 'bag-suitcase-outline',
    title: 'Unlimited trips',
    detail: `The free plan holds ${LIMITS.freeTrips}.`,
    headline: 'Make room for every trip',
  },
  {
    id: 'ai',
    icon: 'creation',
    title: 'AI tools',
    detail: 'Itineraries, packing lists and journals.',
    headline: 'Start from a good plan',
  },
  {
    id: 'sharing',
    icon: 'account-multiple-outline',
    title: 'Shared trips',
    detail: 'The people you invite join for free.',
    headline: 'Plan it together',
  },
  {
    id: 'priority',
    icon: 'lightning-bolt-outline',
    title: 'Priority sync and support',
    detail: 'Changes arrive live on every device.',
  },
];
