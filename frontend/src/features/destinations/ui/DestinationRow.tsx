import { hasCoordinates } from '@dayfarer/core/geo';
import type { Stay } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { formatDateRange } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import { DragHandle } from '@/shared/ui/DragHandle';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import type { DestinationEntry } from '../model/destinations';

interface DestinationRowProps {
  destination: DestinationEntry;
  /** Those of the whole trip; none until it has dates. */
  stays: readonly Stay<DestinationEntry>[];
  draggable?: boolean;
  onPress?: () => void;
}

export function DestinationRow(props: DestinationRowProps): ReactNode {
  const { destination, stays, draggable, onPress } = props;
  const { id, name, region } = destination;
  const stay = stays.find((each) => each.destination.id === id);
  const facts = [
    stay ? formatDateRange(stay) : stays.length > 0 && 'No day of its own',
    region !== name && region,
    !hasCoordinates(destination) && 'No location',
  ];
  return (
    <ListRow
      testID="destinations-editor-row"
      className="bg-panel"
      leading={<IconTile icon="map-marker-outline" />}
      title={name}
      subtitle={joinFacts(facts)}
      onPress={onPress}
      endControl={draggable && <DragHandle testID="destinations-editor-handle" />}
    />
  );
}
