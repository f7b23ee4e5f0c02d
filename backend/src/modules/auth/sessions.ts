import { randomBytes } from 'node:crypto';
import type { Session } from '@dayfarer/core/api';
import { signedOut } from '../../common/errors';
import { sha256 } from '../../common/hash';
import type { Caller } from '../../common/http';
import { DAY_MS, instantAfter } from '../../common/time';
import type { Services } from '../../services';
import { describeUser, openAccount } from '../accounts';

const UNUSED_SESSION_LIFE_MS = 90 * DAY_MS;
const BEARER = /^Bearer (\S+)$/i;

/** Signs in an address whose owner has been proved, making its account if it has none. */
export async function startSession(
  services: Services,
  email: string,
  tz: string
): Promise<Session> {
  const now = services.clock();
  const token = randomBytes(32).toString('base64url');
  const userId = await services.transaction(async (tx) => {
    const id = await openAccount(tx, email, tz, now);
    const expiresAt = instantAfter(now, UNUSED_SESSION_LIFE_MS);
    await tx.sessions.add({ tokenHash: sha256(token), userId: id, expiresAt });
    return id;
  });
  return { token, user: await describeUser(services, userId) };
}

export async function authenticate(
  { stores, clock }: Services,
  authorization: string | undefined
): Promise<Caller> {
  const now = clock();
  const token = authorization?.match(BEARER)?.[1];
  const session = token ? await stores.sessions.find(sha256(token)) : undefined;
  if (!session) throw signedOut();

  const { userId, tokenHash, expiresAt } = session;
  const lifeLeftMs = Date.parse(expiresAt) - now.getTime();
  if (lifeLeftMs <= 0) throw signedOut();
  // Extending once a day keeps nearly all requests from writing.
  if (lifeLeftMs < UNUSED_SESSION_LIFE_MS - DAY_MS) {
    await stores.sessions.extend(tokenHash, instantAfter(now, UNUSED_SESSION_LIFE_MS));
  }
  return { id: userId, tokenHash };
}
