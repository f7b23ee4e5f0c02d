export type { FileContent, FileStore } from './fileStore';
export { openFileStore } from './openFileStore';
export { removeUnusedFile, scheduleFileRemoval, type StoredFile } from './removal';
