import { useEffect } from 'react';
import { create } from 'zustand';
import { useServices, type Permission } from '../services';

interface NotificationPermission {
  /** Null until the system has answered. */
  status: Permission | null;
  request: () => void;
}

// One for the whole app, so that an answer given in a form reaches the planner and every banner.
const useStatus = create<Permission | null>(() => null);

function follow(answer: Promise<Permission>): void {
  void answer.then((status) => useStatus.setState(status, true));
}

/** Read again on each return to the app, as the user may have been to the system's settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications, deviceStatus } = useServices();
  useEffect(() => {
    const read = (): void => follow(notifications.permission());
    read();
    return deviceStatus.onForegroundChange(read);
  }, [notifications, deviceStatus]);

  return { status: useStatus(), request: () => follow(notifications.requestPermission()) };
}
