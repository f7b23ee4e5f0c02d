import type { Database } from '../../common/postgres/database';
import type { Scope, ScopeHead, ScopeStore } from './store';

const CREATE = `
  insert into scopes (id, owner_id) values ($1, $2) on conflict do nothing returning id`;

const LOCK = `
  select id, owner_id as "ownerId", version, closed from scopes
  where id = any($1::uuid[]) and (id = owner_id) = $2
  order by id for no key update`;

const VISIBLE_TO = `
  select id, version, kind_versions as "kindVersions", premium as "ownerIsPremium",
    (select epoch from sync_epoch) as epoch
  from (
    select id, is_premium as premium from users where id = $1
    union all
    select id, owner_is_premium from trips where member_ids @> array[$1::uuid]
  ) as visible,
    lateral (select version, kind_versions from scopes where id = visible.id limit 1) as scope
  order by id <> $1, id`;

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
    async visibleTo(userId) {
      const heads = await db.rows<ScopeHead & { epoch: string }>(VISIBLE_TO, [userId]);
      return heads[0]?.id === userId ? { epoch: heads[0].epoch, heads } : undefined;
    },
    async close(id) {
      await db.rows(CLOSE, [id]);
    },
    async renewEpoch() {
      await db.rows('update sync_epoch set epoch = default');
    },
  };
}
