import { PDF } from '@dayfarer/core/files';
import type { Attachment, Trip } from '@dayfarer/core/records';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFileStatus, useFileUri } from '@/shared/files';
import { formatFileSize } from '@/shared/format/numbers';
import { usePlans } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { DateField } from '@/shared/ui/DateField';
import { Pill } from '@/shared/ui/Pill';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { useSheet } from '@/shared/ui/useSheet';
import { useFileActions } from '../model/useFileActions';
import { FilePreview } from './FilePreview';
import { CAN_PREVIEW_PDF } from './PdfPreview';
import { PhotoPager } from './PhotoPager';
import { STATUS_STYLES } from './statusStyles';

const PREVIEW_SHARE_OF_SCREEN = 0.42;
const MIN_PREVIEW_HEIGHT = 130;

interface AttachmentSheetProps {
  trip: Trip;
  opened: Attachment;
  /** Shows another photo of the day. */
  onOpen: (attachment: Attachment) => void;
  onClose: () => void;
}

export function AttachmentSheet({
  trip,
  opened,
  onOpen,
  onClose,
}: AttachmentSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const current = usePlans((plans) => plans.find('attachment', opened));
  const attachment = current ?? opened;
  const uri = useFileUri(current);
  const status = useFileStatus(attachment);
  const actions = useFileActions(attachment);
  const height = useWindowDimensions().height * PREVIEW_SHARE_OF_SCREEN;
  const isPhoto = attachment.kind === 'photo';
  // Its height is reserved while the file loads, so that the sheet's controls do not move.
  const hasPreview = attachment.mime !== PDF || CAN_PREVIEW_PDF;

  const { close } = sheet;
  useEffect(() => {
    if (!current) close();
  }, [current, close]);

  const footer = (
    <View className="flex-row gap-3">
      {!trip.readOnly && <Button variant="danger" label="Delete" onPress={actions.remove} />}
      <Button label="Open" disabled={!uri} className="flex-1" onPress={actions.open} />
    </View>
  );

  return (
    <Sheet
      control={sheet}
      title={attachment.fileName}
      footer={footer}
      testID="attachments-file-sheet"
    >
      <View
        className="justify-center overflow-hidden rounded-card bg-well"
        style={{ minHeight: hasPreview ? height : MIN_PREVIEW_HEIGHT }}
      >
        <FilePreview attachment={attachment} uri={uri} status={status} height={height} />
        {isPhoto && <PhotoPager trip={trip} photo={attachment} onOpen={onOpen} />}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pill {...STATUS_STYLES[status.type]} />
        <Text variant="secondary">{formatFileSize(attachment.sizeBytes)}</Text>
      </View>
      {status.type === 'uploading' && <ProgressBar thin label="Uploading" share={status.share} />}
      {'reason' in status && (
        <Banner
          tint="bad"
          message={status.reason}
          action={{ label: 'Retry', onPress: actions.retry }}
        />
      )}
      <ChipRow>
        <DateField
          label="Day"
          appearance="chip"
          value={attachment.dayDate}
          min={trip.startDate}
          max={trip.endDate}
          disabled={trip.readOnly}
          onChange={actions.moveTo}
        />
        <Chip
          label="Save a copy"
          icon="tray-arrow-down"
          disabled={!uri}
          onPress={actions.saveCopy}
        />
      </ChipRow>
    </Sheet>
  );
}
