import { createContext, useContext } from 'react';
import type { BillingService } from './billingService';
import type { FileServices } from './fileServices';
import type { KeyValueStorage, Unsubscribe } from './keyValueStorage';
import type { NotificationService } from './notificationService';
import type { TabCoordinator } from './tabCoordinator';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceStatus {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** A hint only: whether the server answers is found out by calling it. */
  onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Haptics {
  light(): void;
}

/** The app's platform dependencies, injected by an entry point. */
export interface AppServices {
  apiUrl: string;
  storage: KeyValueStorage;
  files: FileServices;
  tabs: TabCoordinator;
  token: TokenStore;
  deviceStatus: DeviceStatus;
  notifications: NotificationService;
  haptics: Haptics;
  /** Without one, the app says that purchases are unavailable. */
  billing?: BillingService;
  newId(): string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}
