export {
  listRecords,
  listTrips,
  readAccount,
  readRecord,
  readRecordPages,
  writeRecord,
} from './entities';
export { DELETED_RECORD_RETENTION_DAYS, eraseRecord, replacesAllPlaceholders } from './erasure';
export { lockScopes, lockUserAndTrips } from './locks';
export { createPostgresRecordStore } from './postgresRecordStore';
export { createPostgresScopeStore } from './postgresScopeStore';
export {
  altersValues,
  createEmptyScope,
  groupByKind,
  saveRecords,
  serializeKey,
  syncRecordOf,
  tripKey,
} from './saving';
export { restamp, stampOf } from './stamps';
export type * from './store';
export { TABLES } from './tables';
