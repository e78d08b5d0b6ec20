import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, Skeleton } from '../../../components';
import { navigateToTabScreen } from '../../../navigation/navigateToTabScreen';
import {
  selectIsHistoryLoaded,
  selectIsOffline,
  synchronize,
} from '../../../state';
import { strings } from '../../../translations';

/** A push can arrive before its note does, so a note counts as deleted only after a successful synchronization. */
export function MissingObservation({ isKnownDeleted }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);
  const [syncStatus, setSyncStatus] = useState('running');

  const fetchChanges = useCallback(async () => {
    setSyncStatus('running');
    setSyncStatus((await dispatch(synchronize())) ? 'succeeded' : 'failed');
  }, [dispatch]);

  useEffect(() => {
    if (!isKnownDeleted) {
      fetchChanges();
    }
  }, [fetchChanges, isKnownDeleted, isOffline]);

  if (isKnownDeleted || (syncStatus === 'succeeded' && isHistoryLoaded)) {
    return (
      <EmptyState
        illustration="deleted"
        title={strings.journal.deletedTitle}
        message={strings.journal.deletedMessage}
        actionLabel={strings.journal.openJournal}
        onAction={() =>
          navigateToTabScreen(navigation, 'JournalTab', 'Journal')
        }
      />
    );
  }
  if (syncStatus === 'failed') {
    return (
      <EmptyState
        illustration={isOffline ? 'offline' : 'error'}
        title={strings.journal.notReceivedTitle}
        message={
          isOffline
            ? strings.journal.notReceivedOffline
            : strings.journal.notReceivedError
        }
        actionLabel={strings.common.tryAgain}
        onAction={fetchChanges}
      />
    );
  }
  return <Skeleton height={160} rowCount={2} />;
}
