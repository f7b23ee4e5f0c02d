import { plainFileName } from '@dayfarer/core/files';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Handover, OutgoingFile } from '../../src/shared/services';
import { newScratchFile } from './scratch';
import { transfers } from './transfers';

// A name has 255 bytes on disk, and a character takes up to three.
const NAME_LENGTH = 85;
// Expo leaves these unescaped in a file's URI, which Android then cannot parse.
const BREAKS_A_URI = /[[\]^|]/g;
const GRANT_READ_URI_PERMISSION = 1;

/** Other apps see the name that a file has on disk. */
async function writeUnderItsName({ name, content }: OutgoingFile): Promise<File> {
  const file = newScratchFile(plainFileName(name.replace(BREAKS_A_URI, '_'), NAME_LENGTH));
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

function share({ uri }: File, { name, mime }: OutgoingFile): Promise<void> {
  return shareAsync(uri, { mimeType: mime, dialogTitle: name });
}

export const handover: Handover = {
  give: async (outgoing) => share(await writeUnderItsName(outgoing), outgoing),

  // On iOS, and on an Android with no viewer for the type, the share sheet leads to one.
  async open(outgoing) {
    const file = await writeUnderItsName(outgoing);
    if (Platform.OS !== 'android') return share(file, outgoing);
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: outgoing.mime,
      flags: GRANT_READ_URI_PERMISSION,
    }).catch(() => share(file, outgoing));
  },
};
