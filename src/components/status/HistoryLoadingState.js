import { useSelector } from 'react-redux';
import {
  selectFirstSyncProgress,
  selectIsOffline,
  selectSyncErrorCode,
} from '../../state';
import { LoadErrorState } from './LoadErrorState';
import { Skeleton } from './Skeleton';

const selectIsDownloadInterrupted = state =>
  selectFirstSyncProgress(state) !== null &&
  (selectIsOffline(state) || selectSyncErrorCode(state) !== null);

/** Replaces an empty state while older notes are still being read from disk or downloaded. */
export function HistoryLoadingState() {
  const isDownloadInterrupted = useSelector(selectIsDownloadInterrupted);
  return isDownloadInterrupted ? (
    <LoadErrorState />
  ) : (
    <Skeleton height={120} rowCount={3} />
  );
}
