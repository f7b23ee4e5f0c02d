import { isWithin, type DateRange } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { DateField } from '@/shared/ui/DateField';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';
import { useSheet } from '@/shared/ui/useSheet';
import type { DestinationActions, DestinationEntry } from '../model/destinations';

interface DestinationSheetProps {
  destination: DestinationEntry;
  dates: DateRange | null;
  actions: DestinationActions;
  /** Left out at that end of the route. */
  onEarlier?: () => void;
  onLater?: () => void;
  onClose: () => void;
}

export function DestinationSheet(props: DestinationSheetProps): ReactNode {
  const { destination, dates, actions, onEarlier, onLater, onClose } = props;
  const { name, arrivalDate } = destination;
  const sheet = useSheet(onClose);
  const isOutside = !!arrivalDate && !!dates && !isWithin(arrivalDate, dates);
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet control={sheet} title={name} footer={<Button label="Done" onPress={sheet.close} />}>
      <DateField
        label="Arrival date"
        placeholder="Any day"
        hint="Without one, the trip’s days are shared out in order."
        error={isOutside ? 'This date is outside the trip, so it is not used.' : undefined}
        value={arrivalDate}
        min={dates?.startDate}
        max={dates?.endDate}
        onChange={(date) => actions.edit(destination, { arrivalDate: date })}
        onClear={() => actions.edit(destination, { arrivalDate: null })}
      />
      <Card divided>
        {onEarlier && (
          <ListRow icon="arrow-up" title="Visit earlier" onPress={closing(onEarlier)} />
        )}
        {onLater && <ListRow icon="arrow-down" title="Visit later" onPress={closing(onLater)} />}
        <ListRow
          icon="trash-can-outline"
          title="Remove from the trip"
          tone="bad"
          onPress={closing(() => actions.remove(destination))}
        />
      </Card>
    </Sheet>
  );
}
