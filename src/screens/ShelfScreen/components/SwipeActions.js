import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { useShelfActions } from '../../../hooks/useShelfActions';
import { maxCompactFontScale, radii, useTheme } from '../../../theme';
import { strings } from '../../../translations';

const WIDTH = 160;

function SwipeAction({ label, icon, color, backgroundColor, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxCompactFontScale}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * The buttons behind a shelf row, which mount once `hasSwiped` is true. Their frame has a
 * fixed width, because Swipeable measures it before it reports the swipe.
 */
export function SwipeActions({ item, hasSwiped }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { finishActivity, removeActivity } = useShelfActions(item.childId);
  const width = WIDTH * Math.min(fontScale, maxCompactFontScale);

  return (
    <View aria-hidden style={[styles.actions, { width }]}>
      {hasSwiped && (
        <>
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
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: WIDTH, flexDirection: 'row', gap: 6, paddingLeft: 6 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
  },
});
