import { dateSchema } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { useTrip } from '@/features/trips/model/useTrip';
import type { PageProps } from '@/shared/navigation/routes';
import { Screen } from '@/shared/ui/Screen';
import { Segments } from '@/shared/ui/Segments';
import { TabContent } from './TabContent';
import { TRIP_TABS } from './tabs';
import { TripHeader } from './TripHeader';
import { TripNotices } from './TripNotices';
import { TripUnavailable } from './TripUnavailable';

export function TripPage({ route, navigation }: PageProps<'Trip'>): ReactNode {
  const { tripId, tab: chosenTab, date: linkedDate } = route.params;
  const state = useTrip(tripId);
  if (state.status !== 'ready') {
    return <TripUnavailable status={state.status} />;
  }

  const tab = TRIP_TABS.find(({ value }) => value === chosenTab) ?? TRIP_TABS[0];
  const date = dateSchema.safeParse(linkedDate).data;
  return (
    <Screen underStatusBar scroll={false} header={<TripHeader {...state} />}>
      <TripNotices {...state} />
      <Segments
        label="Parts of the trip"
        options={TRIP_TABS}
        value={tab.value}
        onChange={(value) => navigation.setParams({ tab: value, date: undefined })}
        className="mx-4 mb-2 mt-3"
      />
      <TabContent Content={tab.Content} trip={state.trip} canEdit={state.canEdit} date={date} />
    </Screen>
  );
}
