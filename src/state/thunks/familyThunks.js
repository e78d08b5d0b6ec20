import { cleanText, normalizeInviteCode } from '../../domain';
import { selectChildById } from '../selectors/childSelectors';
import { selectUser } from '../selectors/sessionSelectors';
import { setSelectedChildId } from '../slices/preferencesSlice';

/** Sends a request that cannot be queued, and resolves once its result has been pulled. */
const writeOnline =
  sendRequest =>
  async (_dispatch, getState, { api, sync }) => {
    await sendRequest(api, selectUser(getState()).familyId);
    await sync.synchronizeRecords();
  };

const enterFamily =
  sendRequest =>
  async (_dispatch, getState, { api, session }) => {
    const user = selectUser(getState());
    try {
      const family = await sendRequest(api);
      await session.updateUser({ id: user.id, familyId: family.id });
    } catch (error) {
      if (error.code !== 'already_in_family' || user.familyId) {
        throw error;
      }
      // An earlier attempt succeeded and its response was lost, or another phone joined.
      await session.updateUser(await api.getUser());
    }
  };

export const createFamily = name =>
  enterFamily(api => api.createFamily({ name: cleanText(name) }));

export const joinFamily = code =>
  enterFamily(api => api.joinFamily(normalizeInviteCode(code)));

export const leaveFamily =
  () =>
  (_dispatch, _getState, { session }) =>
    session.leaveFamily();

export const regenerateInviteCode = () =>
  writeOnline((api, familyId) => api.regenerateInviteCode(familyId));

export const transferOwnership = userId =>
  writeOnline((api, familyId) => api.transferOwnership(familyId, userId));

export const removeMember = userId =>
  writeOnline((api, familyId) => api.removeMember(familyId, userId));

export const submitEntitlement =
  entitlement =>
  async (dispatch, _getState, { sync }) => {
    await dispatch(writeOnline(api => api.submitEntitlement(entitlement)));
    await sync.refreshContent();
  };

const cleanName = fields => ({
  ...fields,
  name: fields.name && cleanText(fields.name),
});

/** Creates and selects a child. Repeating the call with one `fields.id` creates one child. */
export const createChild =
  fields =>
  async (dispatch, getState, { generateId }) => {
    const id = fields.id ?? generateId();
    await dispatch(
      writeOnline(api =>
        api.createChild({ ...cleanName(fields), id }, { idempotencyKey: id }),
      ),
    );
    dispatch(setSelectedChildId(id));
    return selectChildById(getState(), id);
  };

export const updateChild = (id, fields) =>
  writeOnline(api => api.updateChild(id, cleanName(fields)));

export const deleteChild = id => writeOnline(api => api.deleteChild(id));
