import { plainFileName } from '@dayfarer/core/files';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSharing, OutgoingFile } from '../../src/shared/services';
import { allocateTemporaryFile } from './temporaryDirectory';
import { transfers } from './transfers';

// A name has 255 bytes on disk, and a character takes up to three.
const MAX_NAME_LENGTH = 85;
// Expo leaves these unescaped in a file's URI, which Android then cannot parse.
const URI_UNSAFE_CHARACTERS = /[[\]^|]/g;
const GRANT_READ_URI_PERMISSION = 1;

/** Other apps see the name that a file has on disk. */
async function writeNamedFile({ name, content }: OutgoingFile): Promise<File> {
  const file = allocateTemporaryFile(
    plainFileName(name.replace(URI_UNSAFE_CHARACTERS, '_'), MAX_NAME_LENGTH)
  );
  if (typeof content === 'string' || ArrayBuffer.isView(content)) {
    file.create();
    file.write(content);
  } else if ('uri' in content) {
    await new File(content.uri).copy(file);
  } else {
    await new File(await transfers.download(content)).move(file);
  }
  return file;
}

function showShareSheet({ uri }: File, { name, mime }: OutgoingFile): Promise<void> {
  return shareAsync(uri, { mimeType: mime, dialogTitle: name });
}

export const sharing: FileSharing = {
  share: async (outgoing) => showShareSheet(await writeNamedFile(outgoing), outgoing),

  // On iOS, and on an Android with no viewer for the type, the share sheet leads to one.
  async open(outgoing) {
    const file = await writeNamedFile(outgoing);
    if (Platform.OS !== 'android') return showShareSheet(file, outgoing);
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: outgoing.mime,
      flags: GRANT_READ_URI_PERMISSION,
    }).catch(() => showShareSheet(file, outgoing));
  },
};
