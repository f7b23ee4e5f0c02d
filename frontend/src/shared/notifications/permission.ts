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

/** If `permission` rejects, the status keeps its value until the next return to the foreground. */
function updateStatus(permission: Promise<Permission>): void {
  permission.then((status) => useStatus.setState(status, true)).catch(() => undefined);
}

/** Read again on each return to the app, as the user may have been to the system's settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications, deviceStatus } = useServices();
  useEffect(() => {
    const read = (): void => updateStatus(notifications.permission());
    read();
    return deviceStatus.onForegroundChange(read);
  }, [notifications, deviceStatus]);

  return { status: useStatus(), request: () => updateStatus(notifications.requestPermission()) };
}
