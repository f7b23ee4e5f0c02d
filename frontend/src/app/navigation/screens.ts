import type { ComponentType } from 'react';
import { RoutinesPage } from '@/pages/routines/RoutinesPage';
import { SearchPage } from '@/pages/search/SearchPage';
import { SettingsPage } from '@/pages/settings/SettingsPage';
import { SettleUpPage } from '@/pages/settle-up/SettleUpPage';
import { SyncPage } from '@/pages/sync/SyncPage';
import { TaskPage } from '@/pages/task/TaskPage';
import { TripPage } from '@/pages/trip/TripPage';
import { TripEditorPage } from '@/pages/trip-editor/TripEditorPage';
import { TripTodosPage } from '@/pages/trip-todos/TripTodosPage';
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
  Task: { page: TaskPage, path: 'tasks/:taskId', title: 'Task' },
  Routines: { page: RoutinesPage, path: 'routines', title: 'Routines' },
  TripTodos: { page: TripTodosPage, path: 'trips/:tripId/to-dos', title: 'Trip to-dos' },
  SettleUp: { page: SettleUpPage, path: 'trips/:tripId/settle-up', title: 'Settle up' },
  Search: { page: SearchPage, path: 'search', title: 'Search' },
  Settings: { page: SettingsPage, path: 'settings', title: 'Settings' },
  Sync: { page: SyncPage, path: 'sync', title: 'Sync' },
  Trip: { page: TripPage, path: 'trips/:tripId/:tab?', title: 'Trip' },
  TripEditor: { page: TripEditorPage, path: 'trip-editor/:tripId?', title: 'Trip details' },
};
