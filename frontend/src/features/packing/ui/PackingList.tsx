import { PACKING_CATEGORIES } from '@dayfarer/core/packing';
import type { PackingItem } from '@dayfarer/core/records';
import { useCallback, useState, type ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { progressOf } from '../model/checklist';
import { tripsToCopyFrom } from '../model/copying';
import { usePackingActions } from '../model/usePackingActions';
import { Checklist } from './Checklist';
import { ClimateNotes } from './ClimateNotes';
import { CopyListSheet } from './CopyListSheet';
import { ItemSheet } from './ItemSheet';
import { ChecklistFooter } from './ChecklistFooter';
import { PackingProgress } from './PackingProgress';

type OpenSheet = { type: 'item'; category: string; item?: PackingItem } | { type: 'copy' };

export function PackingList({ tripId, canEdit }: { tripId: string; canEdit: boolean }): ReactNode {
  const items = usePlans((plans) => plans.inTrip('packingItem', tripId));
  const notes = usePlans((plans) => plans.inTrip('climateNote', tripId));
  const otherTrips = usePlans((plans) => tripsToCopyFrom(plans, tripId));
  const actions = usePackingActions(tripId);
  const [hidePacked, setHidePacked] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const progress = progressOf(items);

  const add = useCallback((category: string) => setSheet({ type: 'item', category }), []);
  const open = useCallback(
    (item: PackingItem) => setSheet({ type: 'item', category: item.category, item }),
    []
  );
  const close = (): void => setSheet(null);

  return (
    <>
      <Checklist
        items={items}
        hidePacked={hidePacked}
        readOnly={!canEdit}
        actions={actions}
        onOpen={open}
        onAdd={add}
        header={
          <>
            {items.length > 0 && (
              <PackingProgress {...progress} hidePacked={hidePacked} onHidePacked={setHidePacked} />
            )}
            <ClimateNotes notes={notes} />
          </>
        }
        footer={
          <ChecklistFooter
            {...progress}
            hidePacked={hidePacked}
            canEdit={canEdit}
            onAdd={() => add(PACKING_CATEGORIES[0])}
            onCopy={otherTrips.length > 0 ? () => setSheet({ type: 'copy' }) : undefined}
            onUntickAll={actions.untickAll}
          />
        }
      />
      {sheet?.type === 'item' && (
        <ItemSheet
          list={items}
          item={sheet.item}
          category={sheet.category}
          actions={actions}
          onClose={close}
        />
      )}
      {sheet?.type === 'copy' && (
        <CopyListSheet trips={otherTrips} onCopy={actions.copyFrom} onClose={close} />
      )}
    </>
  );
}
