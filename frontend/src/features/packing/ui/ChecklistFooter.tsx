import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { EmptyState } from '@/shared/ui/EmptyState';
import type { Progress } from '../model/checklist';

interface ChecklistFooterProps extends Progress {
  hidePacked: boolean;
  canEdit: boolean;
  onAdd: () => void;
  /** Left out when no other trip has a list. */
  onCopy?: () => void;
  onUntickAll: () => void;
}

/** Says why no item shows, if none does, and offers what can be done to the whole list. */
export function ChecklistFooter(props: ChecklistFooterProps): ReactNode {
  const { packed, total, hidePacked, canEdit, onAdd, onCopy, onUntickAll } = props;
  const isAllHidden = total > 0 && hidePacked && packed === total;
  return (
    <>
      {total === 0 && (
        <EmptyState
          icon="bag-suitcase-outline"
          title={canEdit ? 'Nothing to pack yet' : 'No packing list'}
          message={
            canEdit ? 'List what you need, and tick it off as it goes in the bag.' : undefined
          }
          action={canEdit ? { label: 'Add item', onPress: onAdd } : undefined}
        />
      )}
      {isAllHidden && (
        <EmptyState icon="check-all" tint="good" title="All packed" message="Have a good trip." />
      )}
      {canEdit && (
        <View className={total === 0 || isAllHidden ? '-mt-4' : 'pt-5'}>
          <ChipRow className="justify-center">
            {onCopy && <Chip icon="content-copy" label="Copy from a trip" onPress={onCopy} />}
            {packed > 0 && <Chip icon="restore" label="Untick all" onPress={onUntickAll} />}
          </ChipRow>
        </View>
      )}
    </>
  );
}
