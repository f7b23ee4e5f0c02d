import { randomUUID } from 'node:crypto';
import type { User } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import { progressOf, tallyTicks } from '@dayfarer/core/progress';
import type { Fields } from '@dayfarer/core/records';
import { utcOffsetIn } from '../../common/time';
import type { Services, Transaction } from '../../services';
import { lockUserAndTrips, readAccount, writeRecord } from '../records';
import { alignTripsWithAccount } from '../trips';

/** Finds or makes the account of an address, and notes the zone that it signs in from. */
export async function upsertAccount(
  tx: Transaction,
  email: string,
  tz: string,
  now: Date
): Promise<string> {
  const knownId = await tx.accounts.findIdByEmail(email);
  if (knownId) {
    await writeRecord(tx, 'user', { id: knownId }, { tz }, now);
    return knownId;
  }
  const id = randomUUID();
  const displayName = email.slice(0, Math.min(email.indexOf('@'), LIMITS.nameLength));
  await tx.scopes.create(id, id);
  await writeRecord(tx, 'user', { id }, { email, displayName, tz }, now);
  return id;
}

/** Writes to an account, and to whatever in its trips follows it. */
export async function updateAccount(
  tx: Transaction,
  userId: string,
  fields: Partial<Fields<'user'>>,
  now: Date
): Promise<void> {
  await lockUserAndTrips(tx, userId);
  await writeRecord(tx, 'user', { id: userId }, fields, now);
  await alignTripsWithAccount(tx, userId, now);
}

export async function readUserWithProgress(
  { stores, clock }: Services,
  userId: string
): Promise<User> {
  const [account, tasks, subtasks] = await Promise.all([
    readAccount(stores, userId),
    stores.accounts.listTicks('task', userId),
    stores.accounts.listTicks('subtask', userId),
  ]);
  const now = clock();
  const moment = { instant: now.toISOString(), utcOffsetMin: utcOffsetIn(account.tz, now) };
  return { ...account, ...progressOf(tallyTicks(tasks, subtasks), moment) };
}
