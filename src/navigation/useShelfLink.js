import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { SHELF_URL } from '../config/links';
import { navigateToTabScreen } from './navigateToTabScreen';

/**
 * Opens the shelf when the app receives SHELF_URL or was launched by it. The link waits while
 * `isLoading`, and is then discarded unless `canOpenShelf`.
 */
export function useShelfLink(navigationRef, { isLoading, canOpenShelf }) {
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    function handleUrl(url) {
      if (url === SHELF_URL) {
        setIsPending(true);
      }
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isPending || isLoading) {
      return;
    }
    setIsPending(false);
    if (canOpenShelf) {
      navigateToTabScreen(navigationRef, 'TodayTab', 'Shelf');
    }
  }, [navigationRef, isPending, isLoading, canOpenShelf]);
}
