import { dateSchema, idSchema } from '@dayfarer/core/records';
import { z } from 'zod';
import type { Unsubscribe } from './keyValueStorage';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** Validates a reminder that is read back from a system notification. */
export const reminderSchema = z.object({
  taskId: z.string(),
  /** Milliseconds since 1970. */
  fireAt: z.number(),
  content: z.object({
    title: z.string(),
    body: z.string(),
    /** Set for a routine, whose task may not have been made by the time it rings. */
    instance: z.object({ routineId: idSchema, date: dateSchema }).optional(),
  }),
});
export type Reminder = z.output<typeof reminderSchema>;

export interface NotificationService {
  /** False in a browser, where reminders ring only while the page is open. */
  ringsWhileClosed: boolean;
  /** Replaces the task's pending reminder, if it has one. */
  schedule(taskId: string, fireAt: number, content: Reminder['content']): Promise<void>;
  cancel(taskId: string): Promise<void>;
  pending(): Promise<Reminder[]>;
  /** Removes every reminder, also those already on show. */
  clear(): Promise<void>;
  permission(): Promise<Permission>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(): Promise<Permission>;
  /** Null where an app cannot open them, as in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** Reports each tapped reminder once, also the one that started the app. */
  onOpen(listener: (reminder: Reminder) => void): Unsubscribe;
}
