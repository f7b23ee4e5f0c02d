import type { ComponentType } from 'react';
import { SyncPage } from '@/pages/sync/SyncPage';
import type { PageProps, StackRoutes } from '@/shared/navigation/routes';

type StackScreens = {
  [Name in keyof StackRoutes]?: {
    page: ComponentType<PageProps<Name>>;
    /** Its link, under `/app`. */
    path: string;
    /** Names the browser's tab. */
    title: string;
  };
};

export const STACK_SCREENS: StackScreens = {
  Sync: { page: SyncPage, path: 'sync', title: 'Sync' },
};
