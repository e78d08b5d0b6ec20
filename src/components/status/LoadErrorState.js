import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsOffline, synchronize } from '../../state';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

/** Shown when a first download failed and nothing is cached. */
export function LoadErrorState() {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const retry = useAsyncAction(() => dispatch(synchronize()));
  const { title, message } = isOffline
    ? strings.sync.firstLoadOffline
    : strings.sync.firstLoadFailed;
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={title}
      message={message}
    >
      <Button
        label={strings.common.tryAgain}
        isLoading={retry.isRunning}
        onPress={retry.run}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 220, marginTop: spacing.md },
});
