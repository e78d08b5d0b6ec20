import { useDispatch } from 'react-redux';
import { showToast } from '../components/overlays/ToastHost';
import { getErrorMessage, strings } from '../translations';

/**
 * Returns `write(thunk, { message, createUndoThunk })` for one-tap changes. It toasts `message`
 * once the change is on disk, with Undo when `createUndoThunk(result)` is given, or else the failure.
 */
export function useQueuedWrite() {
  const dispatch = useDispatch();
  return async function write(thunk, { message, createUndoThunk } = {}) {
    try {
      const result = await dispatch(thunk);
      if (message) {
        showToast(
          message,
          createUndoThunk && {
            actionLabel: strings.common.undo,
            onAction: () => write(createUndoThunk(result)),
          },
        );
      }
    } catch (error) {
      showToast(getErrorMessage(error.code));
    }
  };
}
