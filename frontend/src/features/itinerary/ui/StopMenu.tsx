import type { ItineraryItem } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { ActionMenu, type MenuAction } from '@/shared/ui/ActionMenu';
import { adjacentSlot, targetOf } from '../model/slots';
import type { Itinerary } from '../model/useItinerary';

const STEPS = [
  { label: 'Move up', icon: 'arrow-up', step: -1 },
  { label: 'Move down', icon: 'arrow-down', step: 1 },
] as const;

interface StopMenuProps {
  item: ItineraryItem;
  itinerary: Itinerary;
  onPickDay: () => void;
  onClose: () => void;
}

export function StopMenu({ item, itinerary, onPickDay, onClose }: StopMenuProps): ReactNode {
  const { rows, actions } = itinerary;
  const from = rows.findIndex((row) => row.key === item.id);
  const steps = STEPS.flatMap(({ step, ...face }): MenuAction[] => {
    const target = targetOf(rows, from, adjacentSlot(rows, from, step));
    return target ? [{ ...face, onPress: () => actions.move(item, target) }] : [];
  });

  return (
    <ActionMenu
      title={item.title}
      onClose={onClose}
      actions={[
        ...steps,
        { label: 'Move to…', icon: 'calendar-arrow-right', onPress: onPickDay },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          danger: true,
          onPress: () => actions.remove(item),
        },
      ]}
    />
  );
}
