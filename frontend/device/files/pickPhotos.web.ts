import type { PickedFile } from '../../src/shared/services';
import { pickDocuments } from './pickDocuments';

/** Expo's image picker would drop the whole selection over one file of a type it does not know. */
export function pickPhotos(): Promise<PickedFile[]> {
  return pickDocuments(['image/*']);
}
