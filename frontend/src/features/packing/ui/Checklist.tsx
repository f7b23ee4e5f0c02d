import type { PackingItem } from '@dayfarer/core/records';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { CardRow } from '@/shared/ui/CardRow';
import { Checkbox } from '@/shared/ui/Checkbox';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';
import { ScreenList } from '@/shared/ui/ScreenList';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { SwipeToDelete } from '@/shared/ui/SwipeToDelete';
import { checklistRows, type ChecklistRow } from '../model/checklist';
import type { PackingActions } from '../model/usePackingActions';

interface ChecklistProps {
  items: readonly PackingItem[];
  hidePacked: boolean;
  readOnly: boolean;
  header: ReactElement;
  footer: ReactElement;
  actions: PackingActions;
  onOpen: (item: PackingItem) => void;
  onAdd: (category: string) => void;
}

export function Checklist(props: ChecklistProps): ReactNode {
  const { items, hidePacked, readOnly, header, footer, actions, onOpen, onAdd } = props;
  const rows = useMemo(
    () => checklistRows(items, { hidePacked, canAdd: !readOnly }),
    [items, hidePacked, readOnly]
  );

  function renderRow({ item: row }: { item: ChecklistRow }): ReactElement {
    switch (row.type) {
      case 'category':
        return (
          <SectionHeading
            title={row.category}
            detail={`${row.progress.packed} of ${row.progress.total}`}
          />
        );
      case 'add':
        return <AddRow category={row.category} onAdd={onAdd} />;
      case 'item':
        return (
          <ItemRow
            item={row.item}
            first={row.first}
            last={row.last}
            readOnly={readOnly}
            actions={actions}
            onOpen={onOpen}
          />
        );
    }
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

interface ItemRowProps extends Pick<ChecklistProps, 'readOnly' | 'actions' | 'onOpen'> {
  item: PackingItem;
  first: boolean;
  last: boolean;
}

const ItemRow = memo(function ItemRow(props: ItemRowProps): ReactNode {
  const { item, first, last, readOnly, actions, onOpen } = props;
  const { id } = item;
  const remove = useCallback(() => actions.remove(id), [actions, id]);
  return (
    <CardRow first={first} last={last}>
      <SwipeToDelete id={id} disabled={readOnly} onDelete={remove}>
        <ListRow
          title={item.name}
          subtitle={item.reason}
          done={item.packed}
          trailing={item.qty > 1 && <Pill label={`× ${item.qty}`} />}
          onPress={readOnly ? undefined : () => onOpen(item)}
          startControl={
            <Checkbox
              label={item.name}
              checked={item.packed}
              disabled={readOnly}
              onChange={(packed) => actions.tick(item, packed)}
            />
          }
        />
      </SwipeToDelete>
    </CardRow>
  );
});

type AddRowProps = Pick<ChecklistProps, 'onAdd'> & { category: string };

const AddRow = memo(function AddRow({ category, onAdd }: AddRowProps): ReactNode {
  return (
    <CardRow first={false} last>
      <ListRow
        icon="plus"
        title="Add item"
        aria-label={`Add item to ${category}`}
        tone="brandText"
        strong
        onPress={() => onAdd(category)}
        className="pl-0.5"
      />
    </CardRow>
  );
});
