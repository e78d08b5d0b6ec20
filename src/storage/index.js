import { STORAGE_KEY_PREFIX } from '../config/constants';
import { createContentStorage } from './contentStorage';
import { createJsonStorage } from './jsonStorage';
import { migrateStorage } from './migrations';
import { createQueueStorage } from './queueStorage';
import { createReplicaStorage } from './replicaStorage';
import { createSessionStorage } from './sessionStorage';

const REMOVAL_NOTICE_KEY = 'removalNotice';

/** Defines the key layout, which docs/synchronization.md describes. */
export function createStorage({ keyValueStorage, secureStorage }) {
  const root = createJsonStorage(keyValueStorage, STORAGE_KEY_PREFIX);
  const contentScope = root.createScope('content');
  const getUserScope = user => root.createScope(`user:${user.id}`);
  const getFamiliesScope = user => getUserScope(user).createScope('family');
  const getFamilyScope = user =>
    getFamiliesScope(user).createScope(user.familyId);

  return {
    ...createSessionStorage(root, secureStorage),
    migrateFormat: () => migrateStorage(root),

    openContent: name => createContentStorage(contentScope.createScope(name)),
    removeContent: () => contentScope.removeAllRows(),

    // `user` is `{ id, familyId }`.
    openReplica: user =>
      createReplicaStorage(getFamilyScope(user).createScope('replica')),
    openQueue: user =>
      createQueueStorage(getFamilyScope(user).createScope('queue')),
    openDrafts: user => getFamilyScope(user).createScope('draft'),
    removeFamilyRows: user => getFamilyScope(user).removeAllRows(),
    async listFamilyIds(user) {
      const keys = await getFamiliesScope(user).listKeys();
      return Array.from(
        new Set(keys.map(key => key.slice(0, key.indexOf(':')))),
      );
    },

    readRemovalNotice: user => getUserScope(user).readRow(REMOVAL_NOTICE_KEY),
    writeRemovalNotice: (user, notice) =>
      getUserScope(user).writeRow(REMOVAL_NOTICE_KEY, notice),
    removeRemovalNotice: user =>
      getUserScope(user).removeRows([REMOVAL_NOTICE_KEY]),
  };
}
