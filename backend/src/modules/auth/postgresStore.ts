import { batchCalls } from '../../common/batching';
import type { Database } from '../../common/postgres/database';
import type { CodeStore, SessionGap, SessionStore, SignInCode, StoredSession } from './store';

// Raw SQL, since every request runs it.
const FIND_SESSIONS = `
  select token_hash as "tokenHash", user_id as "userId", expires_at as "expiresAt"
  from sessions where token_hash = any($1::text[])`;

export function createPostgresCodeStore(database: Database): CodeStore {
  const db = database.withTables<{ signInCodes: SignInCode }>();
  return {
    lock: (emailHash) =>
      db
        .selectFrom('signInCodes')
        .select(['emailHash', 'codeHash', 'wrongTries', 'expiresAt'])
        .where('emailHash', '=', emailHash)
        .forUpdate()
        .executeTakeFirst(),
    async save(code) {
      await db
        .insertInto('signInCodes')
        .values(code)
        .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
        .execute();
    },
    async remove(emailHash) {
      await db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
    },
  };
}

export function createPostgresSessionStore(database: Database): SessionStore {
  const db = database.withTables<{ sessions: StoredSession; sessionGaps: SessionGap }>();
  return {
    async add(session) {
      await db.insertInto('sessions').values(session).execute();
    },
    find: batchCalls(async (tokenHashes) => {
      const sessions = await database.rows<StoredSession>(FIND_SESSIONS, [tokenHashes]);
      return tokenHashes.map((hash) => sessions.find((session) => session.tokenHash === hash));
    }),
    async extend(tokenHash, expiresAt) {
      await db
        .updateTable('sessions')
        .set({ expiresAt })
        .where('tokenHash', '=', tokenHash)
        .execute();
    },
    async remove(tokenHash) {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },
    async findLatestExpiry() {
      const latest = db.selectFrom('sessions').select('expiresAt').orderBy('expiresAt', 'desc');
      return (await latest.limit(1).executeTakeFirst())?.expiresAt;
    },
    async addGap(gap) {
      await db.insertInto('sessionGaps').values(gap).execute();
    },
    async isInGap(instant) {
      const gap = await db
        .selectFrom('sessionGaps')
        .select('startsAt')
        .where('startsAt', '<', instant)
        .where('endsAt', '>', instant)
        .executeTakeFirst();
      return gap !== undefined;
    },
  };
}
