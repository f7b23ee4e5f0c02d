import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '@/shared/ui/Pill';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface PreparationsProps {
  packing: { packed: number; total: number };
  nightsToBook: number;
  onPack: () => void;
  onBook: () => void;
}

export function Preparations(props: PreparationsProps): ReactNode {
  const { packing, nightsToBook, onPack, onBook } = props;
  const { packed, total } = packing;
  const progress = total === 0 ? 'Start a packing list' : `Packed ${packed} of ${total}`;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 px-3.5">
      <Touchable
        aria-label={progress}
        onPress={onPack}
        className="min-h-[54px] min-w-28 flex-1 justify-center gap-1 py-2.5"
      >
        <Text variant="secondary">{progress}</Text>
        <ProgressBar
          label="Packed"
          share={packed / total}
          tone={packed === total ? 'good' : 'brand'}
        />
      </Touchable>
      {nightsToBook > 0 && (
        <Touchable onPress={onBook} className="min-h-11 max-w-full justify-center rounded-full">
          <Pill
            tint="warn"
            icon="bed-outline"
            label={`${countOf(nightsToBook, 'night')} to book`}
          />
        </Touchable>
      )}
    </View>
  );
}
