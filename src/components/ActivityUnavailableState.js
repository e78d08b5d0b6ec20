import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectCatalogStatus, selectIsOffline } from '../state';
import { strings } from '../translations';
import { EmptyState } from './EmptyState';
import { LoadErrorState } from './LoadErrorState';
import { SafetyNotes } from './SafetyNotes';
import { Skeleton } from './Skeleton';

export const isActivityReadable = activity =>
  Boolean(activity && !activity.isLocked && activity.steps?.length);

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
      <EmptyState
        illustration="deleted"
        title={strings.activities.missingTitle}
        message={strings.activities.missingMessage}
        actionLabel={strings.common.done}
        onAction={() => navigation.goBack()}
      />
    );
  }
  return isOffline || catalogStatus === 'error' ? (
    <LoadErrorState />
  ) : (
    <Skeleton height={160} rowCount={3} />
  );
}
