import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createPausableStore, LocalStoreContext, useWorkspace } from '@/shared/sync';
import { classes } from '@/shared/ui/classes';
import { ScreenVisibilityContext } from '@/shared/ui/screenVisibility';

/**
 * The browser's counterpart of `freezeOnBlur`. An unfocused screen keeps its state and its layout,
 * does not re-render for edits, and is hidden from the keyboard and from screen readers.
 */
export function FreezeOnBlur({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const { local } = useWorkspace();
  const store = useMemo(() => createPausableStore(local), [local]);
  useLayoutEffect(() => store.setPaused(!isFocused), [store, isFocused]);

  return (
    <View className={classes('screen flex-1', !isFocused && 'screen-hidden')}>
      <ScreenVisibilityContext value={isFocused}>
        <LocalStoreContext value={store}>{children}</LocalStoreContext>
      </ScreenVisibilityContext>
    </View>
  );
}
