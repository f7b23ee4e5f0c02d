import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Calendar: undefined;
  Trips: undefined;
  Profile: undefined;
};

export type TripTab = 'itinerary' | 'packing' | 'expenses' | 'journal';

/** The part of Premium that the user reached for. */
export type Perk = 'trips' | 'sharing' | 'ai';

/** The screens that open over the tabs. Parameters are strings, because they travel in links. */
export type StackRoutes = {
  Task: { taskId: string };
  Routines: undefined;
  Search: undefined;
  Trip: { tripId: string; tab?: TripTab; date?: string };
  TripEditor: { tripId?: string; focusedField?: 'budget' } | undefined;
  TripTodos: { tripId: string };
  CalendarImport: { tripId: string };
  TripExport: { tripId: string };
  SuggestedPlan: {
    tripId: string;
    pace?: string;
    interests?: string;
    party?: string;
    children?: string;
  };
  SuggestedPacking: { tripId: string; style?: string };
  SuggestedSummary: { tripId: string };
  SettleUp: { tripId: string };
  Share: { tripId: string };
  Invite: { inviteId: string };
  Paywall: { perk?: Perk } | undefined;
  Subscription: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  Support: undefined;
  Sync: undefined;
};

export type RootRoutes = StackRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type PageProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types its hooks
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends RootRoutes {}
  }
}
