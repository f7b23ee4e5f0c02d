import type { Attachment } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/shared/ui/IconButton';
import { Pill } from '@/shared/ui/Pill';
import { useDayFiles } from '../model/dayFiles';
import type { DayFilesProps } from './dayFilesProps';

interface PhotoPagerProps extends Omit<DayFilesProps, 'date'> {
  photo: Attachment;
}

/** Lies over a preview, and leads round the other photos of its day. */
export function PhotoPager({ trip, photo, onOpen }: PhotoPagerProps): ReactNode {
  const photos = useDayFiles(trip, photo.dayDate, 'photo');
  const index = photos.findIndex(({ id }) => id === photo.id);
  if (photos.length < 2 || index < 0) return null;

  const step = (by: number): void => onOpen(photos.at((index + by) % photos.length) ?? photo);
  return (
    <View className="absolute inset-x-1 bottom-1 flex-row items-center justify-between">
      <IconButton
        icon="chevron-left"
        tint="white"
        label="Previous photo"
        onPress={() => step(-1)}
      />
      <Pill tint="white" label={`${index + 1} of ${photos.length}`} />
      <IconButton icon="chevron-right" tint="white" label="Next photo" onPress={() => step(1)} />
    </View>
  );
}
