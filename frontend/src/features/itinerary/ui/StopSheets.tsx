import type { ItineraryItem } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { PickerSheet } from '@/shared/ui/PickerSheet';
import type { Day } from '../model/rows';
import type { Itinerary } from '../model/useItinerary';
import { dayOptions } from './dayLabels';
import { StopMenu } from './StopMenu';
import { StopSheet } from './StopSheet';

export type OpenStopSheet =
  { type: 'new'; date: Day['date'] } | { type: 'edit' | 'menu' | 'move'; item: ItineraryItem };

interface StopSheetsProps {
  open: OpenStopSheet;
  itinerary: Itinerary;
  onChange: (open: OpenStopSheet | null) => void;
}

export function StopSheets({ open, itinerary, onChange }: StopSheetsProps): ReactNode {
  const close = (): void => onChange(null);
  switch (open.type) {
    case 'new':
      return <StopSheet date={open.date} itinerary={itinerary} onClose={close} />;
    case 'edit':
      return <StopSheet item={open.item} itinerary={itinerary} onClose={close} />;
    case 'menu':
      return (
        <StopMenu
          item={open.item}
          itinerary={itinerary}
          onPickDay={() => onChange({ type: 'move', item: open.item })}
          onClose={close}
        />
      );
    case 'move':
      return (
        <PickerSheet
          title="Move to"
          options={dayOptions(itinerary.days)}
          value={open.item.dayDate}
          onChange={(dayDate) => {
            if (dayDate !== open.item.dayDate) itinerary.actions.move(open.item, { dayDate });
          }}
          onClose={close}
        />
      );
  }
}
