import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../../src/shared/services';

export async function pickDocuments(types: string[]): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType || null }));
}
