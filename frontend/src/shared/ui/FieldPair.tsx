import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** What a date needs beside its icon. */
const NARROWEST_FIELD_PX = 150;

/** Two fields side by side, or one above the other where they would not fit. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = NARROWEST_FIELD_PX * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (field) =>
          field && (
            <View className="shrink grow" style={{ flexBasis }}>
              {field}
            </View>
          )
      )}
    </View>
  );
}
