import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '@/shared/theme/largeText';
import { classes } from '@/shared/ui/classes';
import { CopyChip } from '@/shared/ui/CopyChip';
import { ListRow } from '@/shared/ui/ListRow';

const ROOMY_FROM_PX = 375;
const SHORT_CODE_LENGTH = 8;

interface TripRowProps extends Omit<ComponentProps<typeof ListRow>, 'className'> {
  marked?: boolean;
  /** A confirmation code, and how far in the title begins. */
  code?: { text: string; indent: number };
}

/** A row of the card. A code sits at its right where there is room, and else under its title. */
export function TripRow({ marked, code, testID, ...row }: TripRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasRoom = width / fontScale >= ROOMY_FROM_PX && !row.endControl && !row.subtitle;
  const isBeside = hasRoom && !!code && code.text.length <= SHORT_CODE_LENGTH;
  return (
    <View
      testID={testID}
      className={classes(
        'border-t border-line',
        isBeside && 'flex-row items-center',
        marked && 'bg-brand-wash'
      )}
    >
      <ListRow {...row} stacksLeading className={classes(isBeside && 'flex-1')} />
      {!!code?.text && (
        <View
          className={classes('flex-row pr-3.5', !isBeside && '-mt-2 pb-1.5 pl-3.5')}
          style={{ marginLeft: isBeside || isLargeText ? 0 : code.indent }}
        >
          <CopyChip code={code.text} />
        </View>
      )}
    </View>
  );
}
