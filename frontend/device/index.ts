import { idFromRandomBytes } from '@dayfarer/core/records';
import { getRandomValues } from 'expo-crypto';
import type { AppServices } from '../src/shared/services';
import { readApiUrl } from './apiUrl';
import { files } from './files';
import { haptics } from './haptics';
import { createNotifications } from './notifications';
import { deviceStatus } from './deviceStatus';
import { storage } from './storage';
import { tabs } from './tabs';
import { token } from './token';

export function createDeviceServices(apiUrl: string = readApiUrl()): AppServices {
  return {
    apiUrl,
    storage,
    files,
    tabs,
    token,
    deviceStatus,
    notifications: createNotifications(),
    haptics,
    newId: () => idFromRandomBytes(getRandomValues(new Uint8Array(16))),
  };
}
