import { batchCalls } from '../../common/batching';
import type { Database } from '../../common/postgres/database';
import type { Scope, ScopeHead, ScopeStore, VisibleScopes } from './store';

const CREATE = `
  with created as (
      insert into scopes (id, owner_id) values ($1, $2) on conflict do nothing returning id, owner_id
    ),
    counted as (
      update scopes set trip_count = trip_count + 1
      where id = (select owner_id from created where id <> owner_id)
    )
  select id from created`;

const SCOPE_COLUMNS = `
  id, owner_id as "ownerId", version, record_count as "recordCount", trip_count as "tripCount", closed`;

const LOCK = `
  select ${SCOPE_COLUMNS} from scopes
  where id = any($1::uuid[]) and (id = owner_id) = $2
  order by id for no key update`;

const TRY_LOCK = `
  select ${SCOPE_COLUMNS} from scopes
  where id = any($1::uuid[]) and not closed
  for no key update skip locked`;

const VISIBLE_TO = `
  select user_id as "userId", id, version, kind_versions as "kindVersions",
    premium as "ownerIsPremium", (select epoch from sync_epoch) as epoch
  from unnest($1::uuid[]) as user_id,
    lateral (
      select id, is_premium as premium from users where id = user_id
      union all
      select id, owner_is_premium from trips where member_ids @> array[user_id]
    ) as visible,
    lateral (select version, kind_versions from scopes where id = visible.id limit 1) as scope
  order by id <> user_id, id`;

type VisibleScopeRow = ScopeHead & { userId: string; epoch: string };

const CLOSE = `
  with removed_trip as (delete from trips where id = $1),
    removed_user as (delete from users where id = $1)
  update scopes set closed = true, kind_versions = '{}' where id = $1`;

export function createPostgresScopeStore(db: Database): ScopeStore {
  return {
    async create(id, ownerId) {
      const created = await db.rows(CREATE, [id, ownerId]);
      return created.length > 0;
    },
    lock: (type, ids) => db.rows<Scope>(LOCK, [ids, type === 'user']),
    tryLock: (ids) => db.rows<Scope>(TRY_LOCK, [ids]),
    visibleTo: batchCalls((userIds) => findVisibleScopes(db, userIds)),
    async close(id) {
      await db.rows(CLOSE, [id]);
    },
    async renewEpoch() {
      await db.rows('update sync_epoch set epoch = default');
    },
  };
}

async function findVisibleScopes(
  db: Database,
  userIds: readonly string[]
): Promise<(VisibleScopes | undefined)[]> {
  const rows = await db.rows<VisibleScopeRow>(VISIBLE_TO, [[...new Set(userIds)]]);
  return userIds.map((userId) => {
    const heads = rows.filter((row) => row.userId === userId);
    return heads[0]?.id === userId ? { epoch: heads[0].epoch, heads } : undefined;
  });
}
