import type { AccountCleanup } from '@/shared/session';
import { UploadStore } from './UploadStore';

export const clearFiles: AccountCleanup = ({ services, userId, unsent, keepUnsent, keepCache }) =>
  services.tabs.runExclusive(async () => {
    services.files.temporary.releaseAll();
    if (keepCache) return;
    const directory = services.files.getAccountDirectory(userId);
    const kept = keepUnsent ? await new UploadStore(unsent).readAll() : null;
    await directory.remove([...(await directory.list()).keys()].filter((path) => !kept?.has(path)));
  });
