import type { NotificationService, Permission, Reminder } from '../src/shared/services';

// Timers pause while the computer sleeps, so a long delay is split into short ones.
const MAX_TIMER_DELAY_MS = 30_000;

/** Reminders as timers of the open page, shown through the browser's Notification API. */
export function createNotifications(): NotificationService {
  const pending = new Map<string, Reminder>();
  const shown = new Map<string, Notification>();
  const listeners = new Set<(reminder: Reminder) => void>();
  const otherTabs = new BroadcastChannel('dayfarer-clear-reminders');
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(): void {
    clearTimeout(timer);
    if (pending.size === 0) return;
    const waits = [...pending.values()].map(({ fireAt }) => fireAt - Date.now());
    timer = setTimeout(showDueReminders, Math.min(MAX_TIMER_DELAY_MS, ...waits));
  }

  function showDueReminders(): void {
    const due = [...pending.values()].filter(({ fireAt }) => fireAt <= Date.now());
    for (const { taskId } of due) pending.delete(taskId);
    startTimer();
    due.forEach(show);
  }

  function show(reminder: Reminder): void {
    const { taskId, content } = reminder;
    // The tag makes one notification of those from several tabs.
    const notification = new Notification(content.title, { body: content.body, tag: taskId });
    shown.set(taskId, notification);
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener(reminder));
    });
  }

  function clearThisTab(): void {
    pending.clear();
    shown.forEach((notification) => notification.close());
    shown.clear();
  }

  otherTabs.addEventListener('message', clearThisTab);

  return {
    ringsWhileClosed: false,
    async schedule(taskId, fireAt, content) {
      pending.set(taskId, { taskId, fireAt, content });
      startTimer();
    },
    cancel: async (taskId) => void pending.delete(taskId),
    pending: async () => [...pending.values()],
    async clear() {
      clearThisTab();
      otherTabs.postMessage(null);
    },
    permission,
    async requestPermission() {
      if ('Notification' in window) await Notification.requestPermission();
      return permission();
    },
    openSettings: null,
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

async function permission(): Promise<Permission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}
