import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useOpenActivity } from '../../hooks/useOpenActivity';
import { selectSelectedChildId, selectShelfItem } from '../../state';
import { strings } from '../../translations';
import { AppText } from '../primitives/AppText';
import { PictureTile } from '../primitives/PictureTile';
import { AreaLabel } from './AreaLabel';

const BADGES = {
  locked: { icon: 'lock-closed', label: strings.activities.plusBadge },
  on_shelf: { icon: 'checkmark', label: strings.activities.onShelfBadge },
  finished: { icon: 'checkmark-done', label: strings.activities.finishedBadge },
};

export const ActivityTile = memo(function ActivityTile({ activity, style }) {
  const openActivity = useOpenActivity();
  const shelfStatus = useSelector(
    state =>
      selectShelfItem(state, selectSelectedChildId(state), activity.id)?.status,
  );
  const badge = BADGES[activity.isLocked ? 'locked' : shelfStatus];
  const accessibilityLabel = [
    activity.title,
    strings.activities.areas[activity.area],
    strings.activities.details(activity),
    badge?.label,
  ];
  return (
    <PictureTile
      aria-label={accessibilityLabel.filter(Boolean).join(', ')}
      scene={activity.illustration}
      area={activity.area}
      badge={badge}
      onPress={() => openActivity(activity)}
      style={style}
    >
      <AreaLabel area={activity.area} />
      <AppText variant="bodyStrong">{activity.title}</AppText>
      <AppText variant="caption" color="textMuted">
        {strings.activities.shortDetails(activity)}
      </AppText>
    </PictureTile>
  );
});
