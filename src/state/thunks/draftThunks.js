import { selectDraft } from '../selectors/queueSelectors';
import { selectUser } from '../selectors/sessionSelectors';
import { removeDraft, setDraft } from '../slices/draftsSlice';

/** Applies `action`, then writes the draft's latest value. Resolves with whether it is on disk. */
const changeDraft =
  (draftKey, action) =>
  async (dispatch, getState, { storage, storageLock }) => {
    // An editor can save while it unmounts, after its family has closed.
    const hasFamily = () => Boolean(selectUser(getState())?.familyId);
    if (!hasFamily()) {
      return false;
    }
    dispatch(action);
    return storageLock.runExclusive(async () => {
      if (!hasFamily()) {
        return false;
      }
      const draftStorage = storage.openDrafts(selectUser(getState()));
      const draft = selectDraft(getState(), draftKey);
      const write = draft
        ? draftStorage.writeRow(draftKey, draft)
        : draftStorage.removeRows([draftKey]);
      return write.then(
        () => true,
        () => false,
      );
    });
  };

export const saveDraft = (draftKey, draft) =>
  changeDraft(draftKey, setDraft({ draftKey, draft }));

export const clearDraft = draftKey =>
  changeDraft(draftKey, removeDraft(draftKey));
