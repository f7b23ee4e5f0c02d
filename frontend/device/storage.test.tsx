import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { storage } from './storage';
import { token } from './token';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('getMany returns values in key order, and null for a missing key', async () => {
  await storage.setMany(Object.entries({ first: '1', second: '2' }));
  expect(await storage.getMany(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
});

test('the session token is stored in a keychain item that cannot move to another device', async () => {
  await token.write('secret');
  expect(setItemAsync).toHaveBeenCalledWith('session-token', 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
