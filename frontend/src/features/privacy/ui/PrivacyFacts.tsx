import type { ReactNode } from 'react';
import type { InfoItemProps } from '@/shared/ui/InfoItem';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { InfoCard } from './InfoCard';

const PROMISES: readonly InfoItemProps[] = [
  {
    icon: 'cancel',
    title: 'No ads',
    detail: 'On any plan. Premium pays for Dayfarer.',
  },
  { icon: 'eye-off-outline', title: 'No trackers', detail: 'No analytics, and no advertising ID.' },
  { icon: 'hand-heart-outline', title: 'Never sold', detail: 'Your data is not sold to anyone.' },
];

const STORED: readonly InfoItemProps[] = [
  {
    icon: 'account-outline',
    title: 'Your account',
    detail: 'Your address, name, time zone and settings, and your sign-ins.',
  },
  {
    icon: 'check-circle-outline',
    title: 'Tasks and routines',
    detail: 'With your streak and XP. No other user sees them.',
  },
  {
    icon: 'bag-suitcase-outline',
    title: 'Trips',
    detail:
      'Plans, expenses, journal and files, for the people on each trip, and the addresses that were invited. Photos lose their location data.',
  },
  {
    icon: 'creation',
    title: 'AI suggestions',
    detail: 'Made from your trip on Dayfarer’s own servers.',
  },
  {
    icon: 'receipt-text-outline',
    title: 'Purchases',
    detail: 'The plan, its end date and the store’s receipt. Never your card.',
  },
  {
    icon: 'lifebuoy',
    title: 'Messages to Support',
    detail: 'They go to our mailbox, with your address.',
  },
  {
    icon: 'cellphone',
    title: 'On this device',
    detail: 'A copy of your plans, for use offline. Signing out removes it.',
  },
];

export function PrivacyFacts(): ReactNode {
  return (
    <>
      <SectionHeading title="Your plans are yours" first />
      <InfoCard items={PROMISES} tint="good" />
      <SectionHeading title="What is stored" />
      <InfoCard items={STORED} />
    </>
  );
}
