import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  createStyles,
  maxCompactFontScale,
  maxPanelWidth,
  minTouchTarget,
  radii,
  spacing,
} from '../../theme';
import { createEmitter } from '../../utils/createEmitter';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;
// Clears both the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

const FLOATING_BUTTON_OFFSET = 56;

let isSuppressed = false;
let floatingButtonCount = 0;
const floatingButtonChanges = createEmitter();

export function showToast(message, { actionLabel, onAction } = {}) {
  if (isSuppressed) {
    return;
  }
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    visibilityTime: onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    props: { actionLabel, onAction },
  });
}

/** Hides the current toast and drops new ones while the calling component is mounted. */
export function useToastSuppression() {
  useEffect(() => {
    Toast.hide();
    isSuppressed = true;
    return () => {
      isSuppressed = false;
    };
  }, []);
}

function changeFloatingButtonCount(difference) {
  floatingButtonCount += difference;
  floatingButtonChanges.emit();
}

/** Moves toasts above a floating button until the returned function is called. */
export function raiseToasts() {
  changeFloatingButtonCount(1);
  return () => changeFloatingButtonCount(-1);
}

function ToastBar({ message, actionLabel, onAction }) {
  const styles = useStyles();
  const isRaised = useSyncExternalStore(
    floatingButtonChanges.subscribe,
    () => floatingButtonCount > 0,
  );

  function runAction() {
    Toast.hide();
    onAction();
  }

  return (
    <View
      style={[
        styles.container,
        isRaised && styles.raisedContainer,
        !onAction && styles.untouchableContainer,
      ]}
    >
      <View role="status" style={styles.bar}>
        <AppText
          variant="bodySmall"
          color="onInverseSurface"
          maxFontSizeMultiplier={maxCompactFontScale}
          style={styles.message}
        >
          {message}
        </AppText>
        {onAction && (
          <Touchable
            aria-label={actionLabel}
            onPress={runAction}
            style={styles.action}
          >
            <AppText
              variant="bodyStrong"
              color="onInverseSurface"
              maxFontSizeMultiplier={maxCompactFontScale}
            >
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  message: ({ isVisible, text1, props }) =>
    isVisible ? <ToastBar message={text1} {...props} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      config={TOAST_CONFIG}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    width: '100%',
    maxWidth: maxPanelWidth,
    paddingHorizontal: spacing.screen,
  },
  raisedContainer: { marginBottom: FLOATING_BUTTON_OFFSET },
  // A toast slides across the footer and the tab bar, and would take a tap meant for them.
  untouchableContainer: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: {
    minHeight: minTouchTarget.adult,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
