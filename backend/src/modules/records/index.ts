export {
  listRecords,
  listTrips,
  readAccount,
  readRecord,
  recordPages,
  writeRecord,
} from './entities';
export { DELETED_RECORD_RETENTION_DAYS, eraseRecord, replacesAllPlaceholders } from './erasure';
export { lockAccount, lockScopes } from './locks';
export { createPostgresRecordStore } from './postgresRecordStore';
export { createPostgresScopeStore } from './postgresScopeStore';
export { altersValues, byKind, keyText, saveRecords, syncRecordOf, tripKey } from './saving';
export { restamp, stampOf } from './stamps';
export type * from './store';
