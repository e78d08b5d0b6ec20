import * as SecureStore from 'expo-secure-store';

// Readable while the screen is locked, and never restored onto another device.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecureStorageService() {
  return {
    getItem: key => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
