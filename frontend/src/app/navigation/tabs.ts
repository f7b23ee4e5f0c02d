import type { ComponentType } from 'react';
import { CalendarPage } from '@/pages/calendar/CalendarPage';
import { ProfilePage } from '@/pages/profile/ProfilePage';
import { TodayPage } from '@/pages/today/TodayPage';
import { TripsPage } from '@/pages/trips/TripsPage';
import type { TabRoutes } from '@/shared/navigation/routes';
import type { IconName } from '@/shared/ui/Icon';

export interface Tab {
  name: keyof TabRoutes;
  page: ComponentType;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: readonly Tab[] = [
  { name: 'Today', page: TodayPage, icon: 'check-circle-outline', activeIcon: 'check-circle' },
  {
    name: 'Calendar',
    page: CalendarPage,
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  { name: 'Trips', page: TripsPage, icon: 'bag-suitcase-outline', activeIcon: 'bag-suitcase' },
  { name: 'Profile', page: ProfilePage, icon: 'account-outline', activeIcon: 'account' },
];
