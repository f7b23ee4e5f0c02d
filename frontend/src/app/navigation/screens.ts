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
  [Name in keyof StackRoutes]: {
    page: ComponentType<PageProps<Name>>;
    /** Names the browser's tab. */
    title: string;
  };
};

export const STACK_SCREENS: StackScreens = {
  Task: { page: TaskPage, title: 'Task' },
  Routines: { page: RoutinesPage, title: 'Routines' },
  TripTodos: { page: TripTodosPage, title: 'Trip to-dos' },
  CalendarImport: { page: CalendarImportPage, title: 'Import calendar' },
  TripExport: { page: TripExportPage, title: 'Print or export' },
  SettleUp: { page: SettleUpPage, title: 'Settle up' },
  Search: { page: SearchPage, title: 'Search' },
  Settings: { page: SettingsPage, title: 'Settings' },
  Sync: { page: SyncPage, title: 'Sync' },
  Trip: { page: TripPage, title: 'Trip' },
  TripEditor: { page: TripEditorPage, title: 'Trip details' },
  SuggestedPlan: { page: SuggestedPlanPage, title: 'Suggested plan' },
  SuggestedPacking: { page: SuggestedPackingPage, title: 'Suggested packing' },
  SuggestedSummary: { page: SuggestedSummaryPage, title: 'Suggested summary' },
  Share: { page: SharePage, title: 'Share' },
  Invite: { page: InvitePage, title: 'Invite' },
  Paywall: { page: PaywallPage, title: 'Premium' },
  Subscription: { page: SubscriptionPage, title: 'Subscription' },
  Support: { page: SupportPage, title: 'Support' },
  Privacy: { page: PrivacyPage, title: 'Your data and privacy' },
  DeleteAccount: { page: DeleteAccountPage, title: 'Delete account' },
};
