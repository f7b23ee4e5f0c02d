import type { DateRange } from '@dayfarer/core/dates';
import { byOrder, orderAfter, placeAt } from '@dayfarer/core/order';
import { staysOf } from '@dayfarer/core/trips';
import { useState, type ReactNode } from 'react';
import Sortable from 'react-native-sortables';
import { Card } from '@/shared/ui/Card';
import { Divider } from '@/shared/ui/Divider';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import type { DestinationActions, DestinationEntry } from '../model/destinations';
import { DestinationRow } from './DestinationRow';
import { DestinationSheet } from './DestinationSheet';
import { PlaceSearchSheet } from './PlaceSearchSheet';

interface DestinationsProps {
  /** Null until a new trip has its dates. */
  dates: DateRange | null;
  destinations: readonly DestinationEntry[];
}

export function DestinationsSection({
  dates,
  destinations,
  actions,
}: DestinationsProps & { actions: DestinationActions }): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const route = [...destinations].sort(byOrder);
  const stays = dates ? staysOf(dates, route) : [];
  const openIndex = route.findIndex(({ id }) => id === openId);
  const open = route[openIndex];

  function move(id: string, index: number): void {
    const others = route.filter((other) => other.id !== id);
    for (const placed of placeAt(others, id, index)) actions.edit(placed, { order: placed.order });
  }

  return (
    <>
      <SectionHeading title="Destinations" />
      <Card>
        {route.length > 0 && (
          <Sortable.Grid
            data={route}
            customHandle
            overDrag="none"
            activeItemScale={1}
            dragActivationDelay={0}
            renderItem={({ item }) => (
              <>
                <DestinationRow
                  destination={item}
                  stays={stays}
                  draggable={route.length > 1}
                  onPress={() => setOpenId(item.id)}
                />
                <Divider />
              </>
            )}
            onDragEnd={({ key, fromIndex, toIndex }) => {
              if (fromIndex !== toIndex) move(key, toIndex);
            }}
          />
        )}
        <ListRow
          icon="plus"
          title="Add destination"
          tone="brandText"
          strong
          onPress={() => setIsSearching(true)}
        />
      </Card>
      {isSearching && (
        <PlaceSearchSheet
          onAdd={(values) => actions.add({ ...values, order: orderAfter(route) })}
          onClose={() => setIsSearching(false)}
        />
      )}
      {open && (
        <DestinationSheet
          destination={open}
          dates={dates}
          actions={actions}
          onEarlier={openIndex > 0 ? () => move(open.id, openIndex - 1) : undefined}
          onLater={open === route.at(-1) ? undefined : () => move(open.id, openIndex + 1)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

/** The same list, for someone who cannot change it. */
export function DestinationsSummary({ dates, destinations }: DestinationsProps): ReactNode {
  if (!dates || destinations.length === 0) return null;
  const stays = staysOf(dates, destinations);
  return (
    <>
      <SectionHeading title="Destinations" />
      <Card divided>
        {[...destinations].sort(byOrder).map((destination) => (
          <DestinationRow key={destination.id} destination={destination} stays={stays} />
        ))}
      </Card>
    </>
  );
}
