import { useDeferredValue, useMemo, type ComponentType, type ReactNode } from 'react';
import type { TripTabProps } from './tripTabProps';

type TabContentProps = TripTabProps & { Content: ComponentType<TripTabProps> };

/** Draws a newly chosen tab in the background, so that the tap shows at once however long its list. */
export function TabContent({ Content, trip, canEdit, date }: TabContentProps): ReactNode {
  const content = useMemo(
    () => <Content key={`${trip.id} ${date}`} trip={trip} canEdit={canEdit} date={date} />,
    [Content, trip, canEdit, date]
  );
  return useDeferredValue(content);
}
