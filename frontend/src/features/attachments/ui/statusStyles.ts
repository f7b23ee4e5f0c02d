import type { FileStatus } from '@/shared/files';
import type { IconName } from '@/shared/ui/Icon';
import type { Tint } from '@/shared/ui/tones';

export const STATUS_STYLES: Record<
  FileStatus['type'],
  { label: string; icon: IconName; tint: Tint }
> = {
  ready: { label: 'Ready offline', icon: 'check-circle-outline', tint: 'good' },
  waitingToUpload: { label: 'Upload pending', icon: 'cloud-clock-outline', tint: 'neutral' },
  uploading: { label: 'Uploading', icon: 'cloud-upload-outline', tint: 'neutral' },
  uploadFailed: { label: 'Upload failed', icon: 'alert-circle-outline', tint: 'bad' },
  notUploaded: { label: 'Not uploaded yet', icon: 'cloud-clock-outline', tint: 'neutral' },
  needsConnection: { label: 'Needs a connection', icon: 'cloud-off-outline', tint: 'neutral' },
  notDownloaded: { label: 'Not downloaded yet', icon: 'cloud-download-outline', tint: 'neutral' },
  downloadFailed: { label: 'Download failed', icon: 'alert-circle-outline', tint: 'bad' },
};
