import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useHasEverBeenTrue } from '../../../hooks/useHasEverBeenTrue';
import { purchasePlus, restorePlus } from '../../../state';
import { strings } from '../../../translations';

const THUNKS = { purchase: purchasePlus, restore: restorePlus };
const FAILURE_OUTCOMES = ['refused', 'unavailable', 'unconfirmed'];

/** Runs a purchase or a restore, one at a time. `notice` holds the `Notice` props for its result. */
export function useStoreRequest() {
  const dispatch = useDispatch();
  const [{ type, outcome }, setRequest] = useState({});
  const { run, isRunning, errorMessage } = useAsyncAction(async requestType => {
    setRequest({ type: requestType });
    setRequest({ outcome: await dispatch(THUNKS[requestType]()) });
  });
  const hasUnconfirmedPurchase = useHasEverBeenTrue(outcome === 'unconfirmed');

  const message = errorMessage ?? strings.plus.outcomes[outcome];
  const tone =
    errorMessage || FAILURE_OUTCOMES.includes(outcome) ? 'danger' : 'neutral';
  return {
    startPurchase: () => run('purchase'),
    startRestore: () => run('restore'),
    isPurchasing: isRunning && type === 'purchase',
    isRestoring: isRunning && type === 'restore',
    hasUnconfirmedPurchase,
    notice: message && { tone, message },
  };
}
