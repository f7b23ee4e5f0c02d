import { readText } from '@/shared/services';
import type { Workspace } from '@/shared/sync';

const KEY = 'deviceZone';

/**
 * Writes the account's zone when this device's own has changed. Comparing with the account instead
 * would let a tablet left at home overwrite a travelling phone. Signing in writes the first one.
 */
export async function recordZone({ cache, write, plans }: Workspace, tz: string): Promise<void> {
  const before = await readText(cache, KEY);
  if (before === tz) return;
  if (before !== null) write.update('user', plans().account, { tz });
  await cache.setMany([[KEY, tz]]);
}
