import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { synchronize } from '../state';
import { useTheme } from '../theme';
import { useAsyncAction } from './useAsyncAction';

/** Returns the `refreshControl` element for a list that synchronizes on pull. */
export function useRefreshControl() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const refresh = useAsyncAction(() => dispatch(synchronize()));
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
