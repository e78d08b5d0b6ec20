import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import {
  selectIsForeground,
  selectIsOffline,
  selectIsOwner,
  submitEntitlement,
} from '../state';

/** Submits entitlements that the store reports by itself, such as a renewal or an approved purchase. */
export function useEntitlementChanges() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const canSubmit = useSelector(
    state =>
      selectIsOwner(state) &&
      selectIsForeground(state) &&
      !selectIsOffline(state),
  );
  const [pendingEntitlement, setPendingEntitlement] = useState(null);

  useEffect(
    () => billing.onEntitlementChange(setPendingEntitlement),
    [billing],
  );

  useEffect(() => {
    async function submitPendingEntitlement() {
      try {
        await dispatch(submitEntitlement(pendingEntitlement));
      } catch (error) {
        if (error.isRetryable) {
          // It stays pending until the next reconnection or return to the foreground.
          return;
        }
      }
      setPendingEntitlement(latest =>
        latest === pendingEntitlement ? null : latest,
      );
    }

    if (pendingEntitlement && canSubmit) {
      submitPendingEntitlement();
    }
  }, [dispatch, pendingEntitlement, canSubmit]);
}
