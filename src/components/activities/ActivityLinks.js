import { useSelector } from 'react-redux';
import { useOpenActivity } from '../../hooks/useOpenActivity';
import { selectActivitiesById } from '../../state';
import { strings } from '../../translations';
import { ListGroup } from '../layout/ListGroup';
import { SectionHeader } from '../layout/SectionHeader';
import { Badge } from '../primitives/Badge';
import { ActivityRow } from './ActivityRow';

/** A titled list of related activities. Renders nothing when the catalog has none of them. */
export function ActivityLinks({ title, activityIds }) {
  const openActivity = useOpenActivity();
  const activitiesById = useSelector(selectActivitiesById);
  const activities = activityIds
    .map(activityId => activitiesById[activityId])
    .filter(Boolean);
  if (activities.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {activities.map(activity => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            thumbnailSize={64}
            description={strings.activities.shortDetails(activity)}
            trailing={
              activity.isLocked ? (
                <Badge
                  icon="lock-closed"
                  label={strings.activities.plusBadge}
                />
              ) : undefined
            }
            onPress={() => openActivity(activity)}
          />
        ))}
      </ListGroup>
    </>
  );
}
