import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  selectFirstSyncProgress,
  selectIsOffline,
  selectNotSavedItems,
  selectSyncErrorCode,
} from '../../state';
import { strings } from '../../translations';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { ProgressBar } from '../primitives/ProgressBar';
import { Notice } from './Notice';

/** The offline, first-download and "Not saved" states. Renders nothing while all is synchronized. */
export function SyncNotices() {
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const hasSyncFailed = useSelector(selectSyncErrorCode) !== null;
  const firstSyncProgress = useSelector(selectFirstSyncProgress);
  const notSavedCount = useSelector(selectNotSavedItems).length;
  return (
    <>
      {isOffline && (
        <Notice icon="cloud-offline-outline" message={strings.sync.offline} />
      )}
      {!isOffline && !hasSyncFailed && firstSyncProgress !== null && (
        <Card>
          <AppText variant="bodySmall">
            {strings.sync.downloadingHistory}
          </AppText>
          <ProgressBar
            label={strings.sync.downloadingHistory}
            progress={firstSyncProgress}
          />
        </Card>
      )}
      {notSavedCount > 0 && (
        <Notice
          tone="danger"
          message={strings.sync.notSavedCount(notSavedCount)}
          onPress={() => navigation.navigate('NotSaved')}
        />
      )}
    </>
  );
}
