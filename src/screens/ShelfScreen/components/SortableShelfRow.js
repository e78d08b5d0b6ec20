import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { IconButton } from '../../../components';
import { strings } from '../../../translations';
import { ShelfRow } from './ShelfRow';
import { SwipeActions } from './SwipeActions';

/** Holding the handle drags the row; tapping it opens a menu with the same actions as the gestures. */
export function SortableShelfRow({ item, onOpenMenu }) {
  const [hasSwiped, setHasSwiped] = useState(false);
  // A new function would make Swipeable replace its gesture during the swipe.
  const recordSwipe = useCallback(() => setHasSwiped(true), []);

  const handle = (
    <Sortable.Handle>
      <IconButton
        variant="plain"
        icon="reorder-two-outline"
        label={strings.shelf.arrange(item.activity.title)}
        onPress={onOpenMenu}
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
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  handle: { width: 48, height: 88 },
});
