import { CALENDAR_MIME } from '@dayfarer/core/api';
import { PDF } from '@dayfarer/core/files';
import { CameraType, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../../src/shared/services';
import { pickDocuments } from './pickDocuments';
import { pickPhotos } from './pickPhotos';

async function takePhoto(): Promise<PickedFile[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  const { assets } = await launchCameraAsync({ cameraType: CameraType.back });
  // A camera's own name for a picture is a random id.
  return (assets ?? []).map(({ uri, mimeType }) => ({ uri, name: null, mime: mimeType ?? null }));
}

/** Android filters by the MIME type that the sender declared, which varies for `.ics` files. */
const CALENDAR_TYPES = [
  CALENDAR_MIME,
  'text/x-vcalendar',
  'application/ics',
  'application/octet-stream',
];

const PICKERS = {
  camera: takePhoto,
  library: pickPhotos,
  documents: () => pickDocuments([PDF, 'image/*']),
  calendars: () => pickDocuments(CALENDAR_TYPES),
};

export const picker: FilePicker = { pick: (source) => PICKERS[source]() };
