import { AppError } from '../domain';

/**
 * Wraps an AsyncStorage-compatible store. Values are JSON, keys are relative to
 * `prefix`, and every failure rejects with the code `storage_error`.
 */
export function createJsonStorage(keyValueStorage, prefix) {
  const normalizeErrors =
    method =>
    async (...parameters) => {
      try {
        return await method(...parameters);
      } catch (cause) {
        throw new AppError(
          'storage_error',
          `Storage access failed for prefix "${prefix}".`,
          { cause },
        );
      }
    };

  const readRows = normalizeErrors(async keys => {
    if (keys.length === 0) {
      return [];
    }
    const rows = new Map(
      await keyValueStorage.multiGet(keys.map(key => prefix + key)),
    );
    return keys.map(key => JSON.parse(rows.get(prefix + key) ?? 'null'));
  });

  const writeRows = normalizeErrors(async entries => {
    if (entries.length > 0) {
      await keyValueStorage.multiSet(
        entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]),
      );
    }
  });

  const removeRows = normalizeErrors(async keys => {
    if (keys.length > 0) {
      await keyValueStorage.multiRemove(keys.map(key => prefix + key));
    }
  });

  const listKeys = normalizeErrors(async () =>
    (await keyValueStorage.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
  );

  return {
    readRows,
    writeRows,
    removeRows,
    listKeys,
    readRow: async key => (await readRows([key]))[0],
    writeRow: (key, value) => writeRows([[key, value]]),
    async readAllRows() {
      const keys = await listKeys();
      const values = await readRows(keys);
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
    },
    removeAllRows: async () => removeRows(await listKeys()),
    createScope: name =>
      createJsonStorage(keyValueStorage, `${prefix}${name}:`),
  };
}
