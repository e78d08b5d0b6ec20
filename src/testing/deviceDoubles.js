// In-memory stand-ins for a phone. They do not use Jest, so the Node client in e2e/ shares them.

/** Implements the AsyncStorage methods that the app uses. `rows` exposes the content. */
export function createMemoryStorage(rows = new Map()) {
  return {
    rows,
    getAllKeys: async () => Array.from(rows.keys()),
    getItem: async key => rows.get(key) ?? null,
    setItem: async (key, value) => rows.set(key, value),
    removeItem: async key => rows.delete(key),
    multiGet: async keys => keys.map(key => [key, rows.get(key) ?? null]),
    multiSet: async entries =>
      entries.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async keys => keys.forEach(key => rows.delete(key)),
  };
}

/** `files` maps each file name to the URI that it was copied from. */
export function createMemoryPhotoFiles() {
  const files = new Map();
  const storeFile = async (uri, fileName) => files.set(fileName, uri);
  return {
    files,
    importFile: storeFile,
    downloadFile: storeFile,
    getUri: async fileName =>
      files.has(fileName) ? `file:///photos/${fileName}` : null,
    getUploadPart: async fileName => files.get(fileName),
    deleteFile: async fileName => files.delete(fileName),
    listFileNames: async () => Array.from(files.keys()),
  };
}

/** A `connectivity` or `appState` whose boolean value the test sets. */
export function createDeviceFlag() {
  const listeners = new Set();
  let currentValue = true;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    refresh: async () => {},
  };
}
