import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppMark } from '@/shared/ui/AppMark';
import { Landscape } from '@/shared/ui/Landscape';
import { Text } from '@/shared/ui/Text';

export function Welcome({ pictureHeight }: { pictureHeight: number }): ReactNode {
  return (
    <View>
      <StatusBar style="light" />
      <View className="overflow-hidden" style={{ height: pictureHeight }}>
        <Landscape colorIndex={0} scene="valley" />
      </View>
      <View className="-mt-9 w-full max-w-md items-start self-center px-6">
        <View className="rounded-[20px] bg-page p-1">
          <AppMark size={72} />
        </View>
        <Text role="heading" variant="title" className="mt-3.5">
          Dayfarer
        </Text>
        <Text variant="section" weight="regular" tone="quiet">
          Your days and your trips, in one plan.
        </Text>
      </View>
    </View>
  );
}
