import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CopyChip } from '@/shared/ui/CopyChip';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import type { LodgingEntry } from '../model/lodgingForm';

interface LodgingRowProps {
  lodging: LodgingEntry;
  /** "Apr 15 – 19" or "Night 2 of 4". */
  when: string;
  onPress: (() => void) | undefined;
}

export function LodgingRow({ lodging, when, onPress }: LodgingRowProps): ReactNode {
  return (
    <View testID="lodging-trip-row">
      <ListRow
        leading={<IconTile icon="bed-outline" />}
        title={lodging.name}
        subtitle={[when, lodging.address].filter(Boolean).join(' · ')}
        onPress={onPress}
      />
      {lodging.confirmationCode !== '' && (
        <View className="-mt-2 ml-12 flex-row px-3.5 pb-1.5">
          <CopyChip code={lodging.confirmationCode} />
        </View>
      )}
    </View>
  );
}
