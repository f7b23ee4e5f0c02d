export type { FileContent, FileStore } from './fileStore';
export { openFileStore } from './openFileStore';
export { releaseFiles, removeUnusedFile, type StoredFile } from './removal';
