import { useShelfActions } from '../../hooks/useShelfActions';
import { strings } from '../../translations';
import { ActionSheet } from '../overlays/ActionSheet';

/** Finish and remove as buttons, after any `moveActions`. */
export function ShelfItemSheet({
  childId,
  activity,
  moveActions = [],
  onClose,
}) {
  const { finishActivity, removeActivity } = useShelfActions(childId);
  const actions = [
    ...moveActions,
    {
      title: strings.shelf.markFinished,
      icon: 'checkmark',
      onPress: () => finishActivity(activity),
    },
    {
      title: strings.shelf.removeFromShelf,
      icon: 'close',
      isDestructive: true,
      onPress: () => removeActivity(activity),
    },
  ];
  return (
    <ActionSheet title={activity.title} actions={actions} onClose={onClose} />
  );
}
