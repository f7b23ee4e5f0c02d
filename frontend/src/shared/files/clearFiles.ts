import type { AccountCleanup } from '@/shared/session';
import { UploadNotes } from './uploadNotes';

export const clearFiles: AccountCleanup = ({ services, userId, unsent, keepUnsent, keepCache }) =>
  services.tabs.exclusive(async () => {
    services.files.temporary.releaseAll();
    if (keepCache) return;
    const folder = services.files.folderOf(userId);
    const kept = keepUnsent ? await new UploadNotes(unsent).readAll() : null;
    await folder.remove([...(await folder.list()).keys()].filter((path) => !kept?.has(path)));
  });
