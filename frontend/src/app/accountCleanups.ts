import { clearReminders } from '@/features/reminders/model/replan';
import { clearFiles } from '@/shared/files';
import type { AccountCleanup } from '@/shared/session';
import { clearInitialLink } from './navigation/links';

/** What has to go from the device when a session ends, besides the account's storage. */
export const ACCOUNT_CLEANUPS: readonly AccountCleanup[] = [
  clearInitialLink,
  clearReminders,
  clearFiles,
];
