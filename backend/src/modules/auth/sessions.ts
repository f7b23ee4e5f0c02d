import { randomBytes } from 'node:crypto';
import type { Session } from '@dayfarer/core/api';
import { ApiError, createUnauthorizedError } from '../../common/errors';
import { sha256 } from '../../common/hash';
import type { Caller } from '../../common/http';
import { DAY_MS, instantAfter } from '../../common/time';
import type { Services, Stores } from '../../services';
import { readUserWithProgress, upsertAccount } from '../accounts';

const UNUSED_SESSION_LIFE_MS = 90 * DAY_MS;
const BEARER = /^Bearer (\S+)$/i;
// A token starts with its issue time in milliseconds.
const ISSUED_AT = /^\d{13}(?=\.)/;

/** Signs in an address whose owner has been proved, making its account if it has none. */
export async function startSession(
  services: Services,
  email: string,
  tz: string
): Promise<Session> {
  const now = services.clock();
  const token = `${now.getTime()}.${randomBytes(32).toString('base64url')}`;
  const userId = await services.transaction(async (tx) => {
    const id = await upsertAccount(tx, email, tz, now);
    const expiresAt = instantAfter(now, UNUSED_SESSION_LIFE_MS);
    await tx.sessions.add({ tokenHash: sha256(token), userId: id, expiresAt });
    return id;
  });
  return { token, user: await readUserWithProgress(services, userId) };
}

export async function authenticate(
  { stores, clock }: Services,
  authorization: string | undefined
): Promise<Caller> {
  const now = clock();
  const token = authorization?.match(BEARER)?.[1];
  const session = token ? await stores.sessions.find(sha256(token)) : undefined;
  if (!session) throw await explainUnknownToken(stores, token);

  const { userId, tokenHash, expiresAt } = session;
  const lifeLeftMs = Date.parse(expiresAt) - now.getTime();
  if (lifeLeftMs <= 0) throw createUnauthorizedError();
  // Extending once a day keeps nearly all requests from writing.
  if (lifeLeftMs < UNUSED_SESSION_LIFE_MS - DAY_MS) {
    await stores.sessions.extend(tokenHash, instantAfter(now, UNUSED_SESSION_LIFE_MS));
  }
  return { id: userId, tokenHash };
}

/** After a restore, notes the time in which sessions were begun that the backup lacks. */
export async function recordSessionGap({ sessions }: Stores, now: Date): Promise<void> {
  // An expiry is set one session life ahead, so the latest one dates the last write to a session.
  const latestExpiry = await sessions.findLatestExpiry();
  const startsAt = instantAfter(new Date(latestExpiry ?? 0), -UNUSED_SESSION_LIFE_MS);
  await sessions.addGap({ startsAt, endsAt: now.toISOString() });
}

/** With `restored`, the device keeps its data for the next sign-in. It grants no access. */
async function explainUnknownToken({ sessions }: Stores, token = ''): Promise<ApiError> {
  const issuedAt = token.match(ISSUED_AT)?.[0];
  const isLost = issuedAt && (await sessions.isInGap(new Date(Number(issuedAt)).toISOString()));
  if (!isLost) return createUnauthorizedError();
  return new ApiError('unauthorized', 'Dayfarer was restored from a backup. Sign in again.', {
    extra: { restored: true },
  });
}
