import { AppError } from '../../domain';
import { selectIsConnected } from '../selectors/deviceSelectors';
import { selectIsPlusActive } from '../selectors/familySelectors';
import { selectUserId } from '../selectors/sessionSelectors';
import { submitEntitlement } from './familyThunks';

/**
 * Resolves with the store's status, or with 'unconfirmed' when the store has
 * charged the parent and the server has not accepted the entitlement.
 */
export const purchasePlus =
  () =>
  async (dispatch, getState, { billing }) => {
    const { status, entitlement } = await billing.purchase(
      selectUserId(getState()),
    );
    if (status !== 'purchased') {
      return status;
    }
    try {
      await dispatch(submitEntitlement(entitlement));
      return 'purchased';
    } catch {
      return 'unconfirmed';
    }
  };

/** Resolves with 'restored' or 'nothingToRestore'. */
export const restorePlus =
  () =>
  async (dispatch, getState, { billing }) => {
    if (!selectIsConnected(getState())) {
      throw new AppError(
        'network_error',
        'Restoring a purchase requires a connection.',
      );
    }
    const entitlement = await billing.restore(selectUserId(getState()));
    if (!entitlement) {
      return 'nothingToRestore';
    }
    await dispatch(submitEntitlement(entitlement));
    return selectIsPlusActive(getState()) ? 'restored' : 'nothingToRestore';
  };
