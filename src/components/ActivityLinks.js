import { useSelector } from 'react-redux';
import { useOpenActivity } from '../hooks/useOpenActivity';
import { selectActivitiesById } from '../state';
import { strings } from '../translations';
import { Badge } from './Badge';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SectionHeader } from './SectionHeader';
import { Thumbnail } from './Thumbnail';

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
          <ListRow
            key={activity.id}
            leading={
              <Thumbnail
                scene={activity.illustration}
                area={activity.area}
                size={64}
              />
            }
            title={activity.title}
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
