import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyState, Screen } from '../../components';
import { retryLaunch } from '../../state';
import { strings } from '../../translations';

export function StorageErrorScreen() {
  const dispatch = useDispatch();
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        illustration="error"
        {...strings.sync.storageError}
        actionLabel={strings.common.tryAgain}
        onAction={() => dispatch(retryLaunch())}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
