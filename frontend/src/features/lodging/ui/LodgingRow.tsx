import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinFacts } from '@/shared/format/joinFacts';
import { CopyChip } from '@/shared/ui/CopyChip';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import type { LodgingEntry } from '../model/lodgingForm';

interface LodgingRowProps {
  lodging: LodgingEntry;
  /** "Apr 15 – 19" or "Night 2 of 4". */
  when: string;
  showsCode?: boolean;
  endControl?: ReactNode;
  onPress: (() => void) | undefined;
}

export function LodgingRow(props: LodgingRowProps): ReactNode {
  const { lodging, when, showsCode = true, endControl, onPress } = props;
  return (
    <View testID="lodging-trip-row">
      <ListRow
        leading={<IconTile icon="bed-outline" />}
        title={lodging.name}
        subtitle={joinFacts([when, lodging.address])}
        onPress={onPress}
        endControl={endControl}
      />
      {showsCode && lodging.confirmationCode !== '' && (
        <View className="-mt-2 ml-12 flex-row px-3.5 pb-1.5">
          <CopyChip code={lodging.confirmationCode} />
        </View>
      )}
    </View>
  );
}
