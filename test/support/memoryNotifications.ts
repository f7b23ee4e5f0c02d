/** A `NotificationService` that keeps a list. `answer` is what the user says when asked. */
export function createMemoryNotifications({ status = 'undetermined', answer = 'granted' } = {}) {
  const reminders = new Map();
  const listeners = new Set();
  const service = {
    status,
    answer,
    ringsWhileClosed: true,
    schedule: async (taskId, fireAt, content) =>
      void reminders.set(taskId, { taskId, fireAt, content }),
    cancel: async (taskId) => void reminders.delete(taskId),
    pending: async () => [...reminders.values()].sort((a, b) => a.fireAt - b.fireAt),
    clear: async () => reminders.clear(),
    permission: async () => service.status,
    async requestPermission() {
      if (service.status === 'undetermined') service.status = service.answer;
      return service.status;
    },
    openSettings: async () => undefined,
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tap: (reminder) => listeners.forEach((listener) => listener(reminder)),
  };
  return service;
}
