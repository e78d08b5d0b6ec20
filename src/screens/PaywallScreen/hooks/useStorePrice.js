import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';

/** `price` is undefined while loading, and null when the store does not offer Plus. */
export function useStorePrice({ isOffline }) {
  const { billing } = useServices();
  const [price, setPrice] = useState();

  const loadPrice = useCallback(async () => {
    setPrice(undefined);
    setPrice(await billing.getPrice().catch(() => null));
  }, [billing]);

  useEffect(() => {
    if (!isOffline) {
      loadPrice();
    }
  }, [loadPrice, isOffline]);

  return { price, loadPrice };
}
