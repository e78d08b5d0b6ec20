import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../../components';
import { strings } from '../../../translations';
import { ShelfRow } from './ShelfRow';
import { SwipeActions } from './SwipeActions';

// Each step of a write's synchronization replaces every item with a copy.
const arePropsEqual = (previous, next) =>
  shallowEqual(previous.item, next.item) &&
  previous.onOpenMenu === next.onOpenMenu;

/** Holding the handle drags the row; tapping it opens a menu with the same actions as the gestures. */
export const SortableShelfRow = memo(function SortableShelfRow({
  item,
  onOpenMenu,
}) {
  const [hasSwiped, setHasSwiped] = useState(false);
  // A new function would make Swipeable replace its gesture during the swipe.
  const recordSwipe = useCallback(() => setHasSwiped(true), []);

  const handle = (
    <Sortable.Handle>
      <IconButton
        variant="plain"
        icon="reorder-two-outline"
        label={strings.shelf.arrange(item.activity.title)}
        onPress={() => onOpenMenu(item.activityId)}
        style={styles.handle}
      />
    </Sortable.Handle>
  );

  return (
    <Swipeable
      testID={`shelf-row-${item.activityId}`}
      renderRightActions={() => (
        <SwipeActions item={item} hasSwiped={hasSwiped} />
      )}
      onSwipeableOpenStartDrag={recordSwipe}
      overshootRight={false}
      containerStyle={styles.container}
    >
      <ShelfRow item={item} trailing={handle} />
    </Swipeable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  handle: { width: 48, height: 88 },
});
