import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, maxContentWidth, radii, spacing } from '../theme';
import { strings } from '../translations';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 48 }] } },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

/**
 * A bottom sheet, open for as long as it is mounted.
 *
 * @param props.isScrollable False for a full-height sheet whose child is a list that scrolls and pads itself.
 */
export function Sheet({ title, isScrollable = true, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            !isMotionReduced && SLIDE_IN,
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              variant="plain"
              icon="close"
              label={strings.common.close}
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.screen },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fullHeight, { paddingBottom: insets.bottom }]}>
              {children}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
}));
