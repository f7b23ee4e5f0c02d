import type { User } from '@dayfarer/core/api';
import { readText, removeAll, createPrefixedStorage, type AppServices } from '@/shared/services';
import { getAccountRoot } from './accountStorage';

const RETAINED_PREFIX = 'retained/';

/** Notes which id the data of `user.email` is stored under: a restored server may not know that id. */
export function retainAccount({ storage }: AppServices, { email, id }: User): Promise<void> {
  return createPrefixedStorage(storage, RETAINED_PREFIX).setMany([[email, id]]);
}

/** Moves the data retained for `user.email` to `user.id`. It is safe to repeat after a crash. */
export async function adoptRetainedAccount(services: AppServices, user: User): Promise<void> {
  const retainedIds = createPrefixedStorage(services.storage, RETAINED_PREFIX);
  const oldId = await readText(retainedIds, user.email);
  if (oldId === null) return;
  if (oldId !== user.id) {
    await moveFiles(services, oldId, user.id);
    await moveValues(services, oldId, user.id);
  }
  await retainedIds.removeMany([user.email]);
}

async function moveFiles({ files }: AppServices, oldId: string, newId: string): Promise<void> {
  const [source, target] = [files.getAccountDirectory(oldId), files.getAccountDirectory(newId)];
  for (const [name, uri] of await source.list()) {
    await target.copyIn(name, uri);
    await source.remove([name]);
  }
}

/** A UUID is unique, so replacing it as text rewrites every reference: owner, payer and splits. */
async function moveValues({ storage }: AppServices, oldId: string, newId: string): Promise<void> {
  const [source, target] = [getAccountRoot(storage, oldId), getAccountRoot(storage, newId)];
  for (const key of await source.keys()) {
    const text = await readText(source, key);
    if (text !== null) await target.setMany([[key, text.replaceAll(oldId, newId)]]);
  }
  await removeAll(source);
}
