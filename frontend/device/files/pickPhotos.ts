import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '../../src/shared/services';

/** The system picker exposes only the selected photos, so it needs no permission. */
export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? null,
    mime: mimeType ?? null,
  }));
}
