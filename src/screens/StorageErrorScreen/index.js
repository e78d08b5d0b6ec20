import { useDispatch } from 'react-redux';
import { EmptyState, Screen } from '../../components';
import { retryLaunch } from '../../state';
import { strings } from '../../translations';

export function StorageErrorScreen() {
  const dispatch = useDispatch();
  return (
    <Screen>
      <EmptyState
        illustration="error"
        {...strings.sync.storageError}
        actionLabel={strings.common.tryAgain}
        onAction={() => dispatch(retryLaunch())}
      />
    </Screen>
  );
}
