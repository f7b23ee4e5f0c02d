import { idFromRandomBytes } from '@dayfarer/core/records';
import { getRandomValues } from 'expo-crypto';
import type { AppServices } from '../src/shared/services';
import { readApiUrl } from './apiUrl';
import { presence } from './presence';
import { storage } from './storage';
import { tabs } from './tabs';
import { token } from './token';

export function createDeviceServices(apiUrl: string = readApiUrl()): AppServices {
  return {
    apiUrl,
    storage,
    tabs,
    token,
    presence,
    newId: () => idFromRandomBytes(getRandomValues(new Uint8Array(16))),
  };
}
