import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from './Icon';

/** The grip of a row in a `Sortable` with `customHandle`. Give the row a menu that moves it too. */
export function DragHandle({ testID }: { testID?: string }): ReactNode {
  return (
    <Sortable.Handle>
      <View testID={testID} className="h-11 w-11 items-center justify-center web:cursor-grab">
        <Icon name="drag-vertical" tone="quiet" />
      </View>
    </Sortable.Handle>
  );
}
