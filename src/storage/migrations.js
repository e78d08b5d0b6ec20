import { AppError } from '../domain';

const VERSION_KEY = 'formatVersion';

/**
 * `MIGRATIONS[n]` is `async jsonStorage => {}` and converts format n + 1 to n + 2.
 * A migration runs again after an interruption, so it must be idempotent.
 */
const MIGRATIONS = [];

/** Converts stored rows to the current format. Runs before any other storage access. */
export async function migrateStorage(jsonStorage, migrations = MIGRATIONS) {
  const currentVersion = migrations.length + 1;
  const storedVersion = await jsonStorage.readRow(VERSION_KEY);
  if (storedVersion === null) {
    await jsonStorage.writeRow(VERSION_KEY, currentVersion);
    return;
  }
  if (storedVersion > currentVersion) {
    throw new AppError(
      'storage_error',
      `Stored formatVersion ${storedVersion} is newer than the supported version ${currentVersion}.`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](jsonStorage);
    await jsonStorage.writeRow(VERSION_KEY, version + 1);
  }
}
