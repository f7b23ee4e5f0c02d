import type { ComponentType } from 'react';
import { CalendarImportPage } from '@/pages/calendar-import/CalendarImportPage';
import { DeleteAccountPage } from '@/pages/delete-account/DeleteAccountPage';
import { InvitePage } from '@/pages/invite/InvitePage';
import { PaywallPage } from '@/pages/paywall/PaywallPage';
import { PrivacyPage } from '@/pages/privacy/PrivacyPage';
import { RoutinesPage } from '@/pages/routines/RoutinesPage';
import { SearchPage } from '@/pages/search/SearchPage';
import { SettingsPage } from '@/pages/settings/SettingsPage';
import { SettleUpPage } from '@/pages/settle-up/SettleUpPage';
import { SharePage } from '@/pages/share/SharePage';
import { SubscriptionPage } from '@/pages/subscription/SubscriptionPage';
import { SuggestedPackingPage } from '@/pages/suggestions/SuggestedPackingPage';
import { SuggestedPlanPage } from '@/pages/suggestions/SuggestedPlanPage';
import { SuggestedSummaryPage } from '@/pages/suggestions/SuggestedSummaryPage';
import { SupportPage } from '@/pages/support/SupportPage';
import { SyncPage } from '@/pages/sync/SyncPage';
import { TaskPage } from '@/pages/task/TaskPage';
import { TripPage } from '@/pages/trip/TripPage';
import { TripEditorPage } from '@/pages/trip-editor/TripEditorPage';
import { TripExportPage } from '@/pages/trip-export/TripExportPage';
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
  CalendarImport: {
    page: CalendarImportPage,
    path: 'trips/:tripId/import',
    title: 'Import calendar',
  },
  TripExport: { page: TripExportPage, path: 'trips/:tripId/export', title: 'Print or export' },
  SettleUp: { page: SettleUpPage, path: 'trips/:tripId/settle-up', title: 'Settle up' },
  Search: { page: SearchPage, path: 'search', title: 'Search' },
  Settings: { page: SettingsPage, path: 'settings', title: 'Settings' },
  Sync: { page: SyncPage, path: 'sync', title: 'Sync' },
  Trip: { page: TripPage, path: 'trips/:tripId/:tab?', title: 'Trip' },
  TripEditor: { page: TripEditorPage, path: 'trip-editor/:tripId?', title: 'Trip details' },
  SuggestedPlan: {
    page: SuggestedPlanPage,
    path: 'trips/:tripId/suggested-plan',
    title: 'Suggested plan',
  },
  SuggestedPacking: {
    page: SuggestedPackingPage,
    path: 'trips/:tripId/suggested-packing',
    title: 'Suggested packing',
  },
  SuggestedSummary: {
    page: SuggestedSummaryPage,
    path: 'trips/:tripId/suggested-summary',
    title: 'Suggested summary',
  },
  Share: { page: SharePage, path: 'trips/:tripId/share', title: 'Share' },
  Invite: { page: InvitePage, path: 'invites/:inviteId', title: 'Invite' },
  Paywall: { page: PaywallPage, path: 'premium', title: 'Premium' },
  Subscription: { page: SubscriptionPage, path: 'subscription', title: 'Subscription' },
  Support: { page: SupportPage, path: 'support', title: 'Support' },
  Privacy: { page: PrivacyPage, path: 'privacy', title: 'Your data and privacy' },
  DeleteAccount: { page: DeleteAccountPage, path: 'delete-account', title: 'Delete account' },
};
