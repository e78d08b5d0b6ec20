import { Pressable, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText, Icon } from '../../../components';
import { createStyles, minTouchTarget, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const HOLD_DURATION_MS = 1200;
const ACCESSIBILITY_ACTIONS = [
  { name: 'leave', label: strings.exercises.leave },
];

export function HoldToLeaveButton({ onExit }) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({
    width: `${100 * progress.value}%`,
  }));

  function startProgress() {
    progress.value = 0;
    // The fill is information, so it also runs with reduced motion.
    progress.value = withTiming(1, {
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  }

  function resetProgress() {
    progress.value = withTiming(0);
  }

  return (
    <Pressable
      role="button"
      aria-label={strings.exercises.holdToLeave}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onExit}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={startProgress}
      onPressOut={resetProgress}
      onLongPress={onExit}
      style={styles.button}
    >
      <Animated.View
        testID="exit-progress"
        style={[styles.progress, progressStyle]}
      />
      <View style={styles.content}>
        <Icon name="close" size={20} />
        <AppText variant="control" maxFontSizeMultiplier={1.2}>
          {strings.exercises.holdToLeave}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
    ...shadows.card,
  },
  progress: {
    position: 'absolute',
    height: '100%',
    backgroundColor: colors.primary,
    opacity: 0.3,
  },
  content: {
    height: minTouchTarget.adult,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
}));
