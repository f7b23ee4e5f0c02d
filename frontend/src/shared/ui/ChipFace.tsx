import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tones';

interface ChipFaceProps {
  label: string;
  icon?: IconName;
  /** Outlined without one. */
  tint?: Tint;
  /** Leaves room for a remove button. */
  removable?: boolean;
}

/** How a chip looks, apart from what pressing it does. */
export const ChipFace = memo(function ChipFace({
  label,
  icon,
  tint,
  removable,
}: ChipFaceProps): ReactNode {
  const tone = tint ? TINTS[tint].tone : 'text';
  return (
    <View
      className={classes(
        'my-1 min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border pl-3.5',
        tint ? `border-transparent ${TINTS[tint].background}` : 'border-line bg-panel',
        removable ? 'pr-9' : 'pr-3.5'
      )}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
});
