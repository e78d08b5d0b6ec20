import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { AppText, Icon, IconButton, Touchable } from '../../../components';
import { useShelfActions } from '../../../hooks/useShelfActions';
import { radii, spacing, useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { ShelfRow } from './ShelfRow';

function SwipeAction({ label, icon, color, backgroundColor, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Holding the handle drags the row; tapping it opens a menu with the same actions as the gestures. */
export function SortableShelfRow({ item, onOpenMenu }) {
  const { colors } = useTheme();
  const { finishActivity, removeActivity } = useShelfActions(item.childId);

  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      <SwipeAction
        label={strings.shelf.finish}
        icon="checkmark"
        color="success"
        backgroundColor={colors.successTint}
        onPress={() => finishActivity(item.activity)}
      />
      <SwipeAction
        label={strings.shelf.remove}
        icon="close"
        color="danger"
        backgroundColor={colors.dangerTint}
        onPress={() => removeActivity(item.activity)}
      />
    </View>
  );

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
      renderRightActions={renderActions}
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
  actions: { flexDirection: 'row', gap: 6, paddingLeft: 6 },
  action: {
    minWidth: 74,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
});
