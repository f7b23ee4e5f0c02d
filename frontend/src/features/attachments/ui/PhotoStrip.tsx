import type { Attachment } from '@dayfarer/core/records';
import { memo, type ReactNode } from 'react';
import { FlatList, Image, StyleSheet, View } from 'react-native';
import { useFileStatus, useFileUri } from '@/shared/files';
import { classes } from '@/shared/ui/classes';
import { Icon } from '@/shared/ui/Icon';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { TINTS } from '@/shared/ui/tones';
import { Touchable } from '@/shared/ui/Touchable';
import { useDayFiles } from '../model/dayFiles';
import type { DayFilesProps } from './dayFilesProps';
import { STATUS_STYLES } from './statusStyles';

const TILE = { width: 76, height: 76, marginRight: 8 };
const PITCH = TILE.width + TILE.marginRight;

/** A day's photos in a row. Only those near the screen are drawn, and so downloaded. */
export function PhotoStrip(props: DayFilesProps & { className?: string }): ReactNode {
  const { trip, date, onOpen, className } = props;
  const photos = useDayFiles(trip, date, 'photo');
  if (photos.length === 0) return null;
  return (
    <View className={className}>
      <FlatList
        key={date}
        horizontal
        data={photos}
        initialNumToRender={5}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: PITCH, offset: index * PITCH })}
        renderItem={({ item }) => <Thumbnail photo={item} onOpen={onOpen} />}
      />
    </View>
  );
}

interface ThumbnailProps extends Pick<DayFilesProps, 'onOpen'> {
  photo: Attachment;
}

const Thumbnail = memo(function Thumbnail({ photo, onOpen }: ThumbnailProps): ReactNode {
  const uri = useFileUri(photo);
  const status = useFileStatus(photo);
  const { label, icon, tint } = STATUS_STYLES[status.type];
  const isReady = status.type === 'ready';
  return (
    <Touchable
      aria-label={isReady ? photo.fileName : `${photo.fileName}, ${label}`}
      style={TILE}
      className="items-center justify-center overflow-hidden rounded-control bg-well"
      onPress={() => onOpen(photo)}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" tone="quiet" />
      )}
      {!isReady && (
        <View
          className={classes('absolute right-1 top-1 rounded-full p-1', TINTS[tint].background)}
        >
          <Icon name={icon} size={15} tone={TINTS[tint].tone} />
        </View>
      )}
      {status.type === 'uploading' && (
        <View className="absolute inset-x-2 bottom-2">
          <ProgressBar thin label={label} share={status.share} />
        </View>
      )}
    </Touchable>
  );
});
