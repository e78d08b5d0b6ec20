import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectCatalogStatus, selectIsOffline } from '../../state';
import { strings } from '../../translations';
import { EmptyState } from '../status/EmptyState';
import { LoadErrorState } from '../status/LoadErrorState';
import { MissingRecordState } from '../status/MissingRecordState';
import { Skeleton } from '../status/Skeleton';
import { SafetyNotes } from './SafetyNotes';

/** Shown in place of an activity's instructions when it is locked, withdrawn or still downloading. */
export function ActivityUnavailableState({ activity }) {
  const navigation = useNavigation();
  const catalogStatus = useSelector(selectCatalogStatus);
  const isOffline = useSelector(selectIsOffline);

  if (activity?.isLocked) {
    return (
      <>
        <EmptyState
          illustration="locked"
          title={activity.title}
          message={strings.errors.plus_required}
          actionLabel={strings.activities.aboutPlus}
          onAction={() =>
            navigation.navigate('Paywall', { activityId: activity.id })
          }
        />
        <SafetyNotes notes={activity.safety} />
      </>
    );
  }
  if (!activity && catalogStatus === 'ready') {
    return (
      <MissingRecordState
        title={strings.activities.missingTitle}
        message={strings.activities.missingMessage}
      />
    );
  }
  return isOffline || catalogStatus === 'error' ? (
    <LoadErrorState />
  ) : (
    <Skeleton height={160} rowCount={3} />
  );
}
