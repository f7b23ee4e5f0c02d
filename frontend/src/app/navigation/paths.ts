import type { StackRoutes, TabRoutes } from '@/shared/navigation/routes';

// Path patterns are relative to `/app`.

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Today: 'today',
  Calendar: 'calendar',
  Trips: 'trips',
  Profile: 'profile',
};

export const STACK_PATHS: Record<keyof StackRoutes, string> = {
  Task: 'tasks/:taskId',
  Routines: 'routines',
  TripTodos: 'trips/:tripId/to-dos',
  CalendarImport: 'trips/:tripId/import',
  TripExport: 'trips/:tripId/export',
  SettleUp: 'trips/:tripId/settle-up',
  Search: 'search',
  Settings: 'settings',
  Sync: 'sync',
  Trip: 'trips/:tripId/:tab?',
  TripEditor: 'trip-editor/:tripId?',
  SuggestedPlan: 'trips/:tripId/suggested-plan',
  SuggestedPacking: 'trips/:tripId/suggested-packing',
  SuggestedSummary: 'trips/:tripId/suggested-summary',
  Share: 'trips/:tripId/share',
  Invite: 'invites/:inviteId',
  Paywall: 'premium',
  Subscription: 'subscription',
  Support: 'support',
  Privacy: 'privacy',
  DeleteAccount: 'delete-account',
};
