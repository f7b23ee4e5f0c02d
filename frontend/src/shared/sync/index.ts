export { backoffMs, sleep } from './client/delays';
export * from './hooks';
export type { NotSyncedGroup, RefusedChange } from './notSynced';
export { createPausableStore } from './pausableStore';
export { useSyncOnOpen } from './useSyncOnOpen';
export { isFullyLoaded, type Plans } from './view/plans';
export { openWorkspace, type RecordEditor, type Workspace } from './workspace';
export { InvalidRecordError, type Writer } from './writer';
