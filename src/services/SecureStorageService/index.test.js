import * as SecureStore from 'expo-secure-store';
import { createSecureStorageService } from '.';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async key => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async key => values.delete(key),
  };
});

const storage = createSecureStorageService();

test('reads a stored value', async () => {
  await storage.setItem('token', 'secret');

  expect(await storage.getItem('token')).toBe('secret');
});

test('reads null after removal', async () => {
  await storage.setItem('token', 'secret');

  await storage.removeItem('token');

  expect(await storage.getItem('token')).toBeNull();
});

test('restricts the keychain item to this device', async () => {
  await storage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('rejects a failed read instead of reporting no value', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(
    new Error('User interaction is not allowed.'),
  );

  await expect(storage.getItem('token')).rejects.toThrow('not allowed');
});
