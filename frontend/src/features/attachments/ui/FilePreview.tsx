import { PDF } from '@dayfarer/core/files';
import type { Attachment } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import type { FileStatus } from '@/shared/files';
import { Spinner } from '@/shared/ui/Spinner';
import { FilePlaceholder } from './FilePlaceholder';
import { PdfPreview } from './PdfPreview';
import { STATUS_STYLES } from './statusStyles';

interface FilePreviewProps {
  attachment: Attachment;
  uri: string | undefined;
  status: FileStatus;
  height: number;
}

export function FilePreview({ attachment, uri, status, height }: FilePreviewProps): ReactNode {
  const label = `Preview of ${attachment.fileName}`;
  if (status.type === 'notDownloaded') return <Spinner label="Downloading" />;
  if (!uri) {
    const message =
      status.type === 'notUploaded'
        ? 'It arrives when the device that added it has uploaded it.'
        : 'This file is not on this device yet.';
    return <FilePlaceholder icon={STATUS_STYLES[status.type].icon} message={message} />;
  }
  if (attachment.mime === PDF) {
    const fallback = <FilePlaceholder icon="file-document-outline" message="PDF document" />;
    return <PdfPreview uri={uri} label={label} height={height} fallback={fallback} />;
  }
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      style={{ width: '100%', height }}
    />
  );
}
