import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { PALETTES, SUN_COLOR } from '../theme/tokens';

const { brand, white } = PALETTES.light;

/** The app's icon: a sun over its reflection. */
export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={16} fill={brand} />
        <Path d="M19 35a17 17 0 0 1 34 0z" fill={SUN_COLOR} />
        <Path d="M14 42h44M24 50h24M32 58h8" stroke={white} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
