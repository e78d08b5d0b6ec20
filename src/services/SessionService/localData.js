import { selectDrafts, selectOperations } from '../../state';
import { listUnsentTexts } from '../../state/operations';
import { loadDrafts } from '../../state/slices/draftsSlice';
import { loadOperations } from '../../state/slices/queueSlice';
import {
  setPhase,
  setRemovalNotice,
  setUser,
} from '../../state/slices/sessionSlice';
import { mayPredateRestore, readOwnNoteTexts } from './restoreDetection';

const readUnsentChanges = (storage, user) =>
  Promise.all([
    storage.openQueue(user).readOperations(),
    storage.openDrafts(user).readAllRows(),
  ]);

/** Deletes what the server can send again: the replica, the catalog and cached photos. */
export async function deleteCachedData({ photos, storage }, user) {
  await storage.openReplica(user).removeRecords();
  await storage.removeContent();
  await photos.deleteCachedPhotos();
}

/** Deletes the cached data, the queue and the drafts of `user.familyId`. */
export async function deleteFamilyData(services, user) {
  await deleteCachedData(services, user);
  await services.storage.removeFamilyRows(user);
}

export async function deleteUserData(services, user) {
  await deleteFamilyData(services, user);
  await services.storage.removeRemovalNotice(user);
  await services.photos.deletePendingPhotos(user.id);
}

/**
 * Replaces the data of each family that the user no longer belongs to with a notice
 * that holds their unsent text and, after a restore, their notes. Returns the notice,
 * or null if there is none.
 */
async function removeFormerFamilies(services, user, familyName) {
  const { storage } = services;
  const [familyIds, storedNotice] = await Promise.all([
    storage.listFamilyIds(user),
    storage.readRemovalNotice(user),
  ]);
  let notice = storedNotice;
  for (const familyId of familyIds.filter(id => id !== user.familyId)) {
    const formerMember = { id: user.id, familyId };
    const texts = listUnsentTexts(
      ...(await readUnsentChanges(storage, formerMember)),
    );
    if (await mayPredateRestore(services, formerMember)) {
      texts.push(...(await readOwnNoteTexts(services, formerMember)));
    }
    notice = {
      familyName,
      unsentTexts: Array.from(
        new Set([...(notice?.unsentTexts ?? []), ...texts]),
      ),
    };
    await storage.writeRemovalNotice(user, notice);
    await deleteFamilyData(services, formerMember);
  }
  return notice;
}

/**
 * Loads the user's stored data, sets the phase and starts synchronizing. With
 * `shouldAwaitFirstPage`, the phase changes once there is something to show.
 */
export async function openUserData(
  services,
  user,
  { formerFamilyName = null, shouldAwaitFirstPage = false } = {},
) {
  const { photos, storage, store, sync } = services;
  store.dispatch(
    setRemovalNotice(
      await removeFormerFamilies(services, user, formerFamilyName),
    ),
  );
  if (!user.familyId) {
    await photos.deletePendingPhotos(user.id);
    store.dispatch(setUser(user));
    store.dispatch(setPhase('needsFamily'));
    return;
  }

  const [[operations, drafts], replica] = await Promise.all([
    readUnsentChanges(storage, user),
    sync.loadReplica(user),
  ]);
  store.dispatch(loadOperations(operations));
  store.dispatch(loadDrafts(drafts));
  store.dispatch(setUser(user));
  const firstPage = sync.start(replica);
  if (shouldAwaitFirstPage) {
    await firstPage;
  }
  store.dispatch(setPhase('ready'));

  const photoOwners = [
    ...selectOperations(store.getState()).map(operation => operation.payload),
    ...Object.values(selectDrafts(store.getState())),
  ];
  // A failed cleanup is repeated at the next launch.
  await photos
    .deletePendingPhotos(
      user.id,
      photoOwners.map(owner => owner.photoFileName),
    )
    .catch(() => {});
}

/** Stops synchronizing, then dispatches `closeAction` once no local write is in progress. */
export async function closeUserData({ storageLock, store, sync }, closeAction) {
  await sync.stop();
  await storageLock.runExclusive(() => store.dispatch(closeAction));
}
