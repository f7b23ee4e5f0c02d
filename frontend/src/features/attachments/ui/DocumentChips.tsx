import { PDF } from '@dayfarer/core/files';
import type { Attachment } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFileStatus } from '@/shared/files';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { TINTS } from '@/shared/ui/tones';
import { Touchable } from '@/shared/ui/Touchable';
import { useDayFiles } from '../model/dayFiles';
import type { DayFilesProps } from './dayFilesProps';
import { STATUS_STYLES } from './statusStyles';

/** A day's documents, to go inside a `ChipRow`. */
export function DocumentChips({ trip, date, onOpen }: DayFilesProps): ReactNode {
  return useDayFiles(trip, date, 'document').map((document) => (
    <DocumentChip key={document.id} document={document} onPress={() => onOpen(document)} />
  ));
}

function DocumentChip({
  document,
  onPress,
}: {
  document: Attachment;
  onPress: () => void;
}): ReactNode {
  const status = useFileStatus(document);
  const { label, tint } = STATUS_STYLES[status.type];
  return (
    <Touchable
      aria-label={`${document.fileName}, ${label}`}
      className="max-w-full rounded-full"
      onPress={onPress}
    >
      <View className="my-1 min-h-9 flex-row items-center gap-1.5 rounded-full bg-well px-3.5">
        <Icon
          name={document.mime === PDF ? 'file-document-outline' : 'file-image-outline'}
          size={16}
        />
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle" className="shrink">
          {document.fileName}
        </Text>
        <Text
          variant="pill"
          className="shrink-0"
          tone={tint === 'neutral' ? 'quiet' : TINTS[tint].tone}
        >
          {status.type === 'uploading' ? `${Math.round(status.share * 100)}%` : label}
        </Text>
      </View>
    </Touchable>
  );
}
