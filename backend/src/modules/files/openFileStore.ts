import type { Settings } from '../../common/settings';
import type { FileStore } from './fileStore';
import { openFolderStore } from './folderStore';
import { createS3Store } from './s3Store';

export async function openFileStore(settings: Settings['files']): Promise<FileStore> {
  return 'folder' in settings ? openFolderStore(settings.folder) : createS3Store(settings);
}
