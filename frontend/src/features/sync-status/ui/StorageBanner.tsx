import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalState, useWorkspace } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';

/** Trouble with the device's storage, shown above every screen. */
export function StorageBanner(): ReactNode {
  const workspace = useWorkspace();
  const { top } = useSafeAreaInsets();
  const isStorageFull = useLocalState((state) => state.isStorageFull);
  const hasLostEdit = useLocalState((state) => state.hasLostEdit);
  if (!isStorageFull && !hasLostEdit) return null;

  return (
    <View className="w-full max-w-readable gap-2 self-center px-4 pt-2" style={{ marginTop: top }}>
      {isStorageFull && (
        <Banner
          tint="bad"
          icon="database-alert-outline"
          message="This device’s storage is full. Free up space, or changes that have not synced are lost when Dayfarer closes."
        />
      )}
      {hasLostEdit && (
        <Banner
          tint="warn"
          message="A change stored on this device was damaged before it synced. Check your latest edits."
          action={{ label: 'Dismiss', onPress: workspace.dismissLostEdit }}
        />
      )}
    </View>
  );
}
