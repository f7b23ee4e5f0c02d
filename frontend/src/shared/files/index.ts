export { clearFiles } from './clearFiles';
export * from './hooks';
export type { FileStatus } from './rules';
export { STORAGE_FULL } from './transfer';
export type { NewFile, TripFiles } from './TripFiles';
export type { Upload } from './UploadStore';
