import { useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';
import {
  createStyles,
  maxCompactFontScale,
  maxContentWidth,
  maxPanelWidth,
  radii,
  spacing,
} from '../../theme';
import { strings } from '../../translations';
import { IconButton } from '../controls/IconButton';
import {
  AppText,
  MAX_FONT_SCALE,
  MaxFontScaleContext,
} from '../primitives/AppText';

const MAX_DIALOG_HEIGHT = 720;
// An iOS modal defaults to portrait, also on an iPad. Info.plist still restricts iPhones.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
const SLIDE_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 48 }] } },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

/**
 * A bottom sheet (a centered dialog on a tablet), open for as long as it is mounted.
 *
 * @param props.isScrollable False for a full-height sheet whose child is a list that scrolls and pads itself.
 */
export function Sheet({ title, isScrollable = true, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isTablet = useIsTablet();
  const bottomInset = isTablet ? 0 : insets.bottom;

  // KeyboardAvoidingView does not react to a keyboard that was open before it mounted.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          isTablet && styles.dialogOverlay,
          { paddingTop: insets.top + spacing.xl },
        ]}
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
            isTablet && styles.dialog,
            !isScrollable && styles.fullHeight,
            !isMotionReduced && SLIDE_IN,
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={maxCompactFontScale}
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
          {/* A sheet that opens from a header or a footer would inherit their lower limit. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: bottomInset + spacing.screen },
                ]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fullHeight, { paddingBottom: bottomInset }]}>
                {children}
              </View>
            )}
          </MaxFontScaleContext>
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
  dialogOverlay: { justifyContent: 'center' },
  dialog: {
    maxWidth: maxPanelWidth,
    maxHeight: MAX_DIALOG_HEIGHT,
    marginBottom: spacing.xxl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.md,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
}));
