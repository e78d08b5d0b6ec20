import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, maxContentWidth, spacing } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

/**
 * The frame of every screen: safe areas, keyboard avoidance and a centered column.
 *
 * @param props.header Stays above the scrolling content.
 * @param props.footer Buttons that stay below the content and above the keyboard.
 * @param props.isScrollable False when the child is a list that scrolls and pads itself.
 * @param props.hasTopInset False when the content draws behind the status bar.
 */
export function Screen({
  header,
  footer,
  floatingButton,
  isScrollable = true,
  hasTopInset = true,
  contentStyle,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: footer ? 0 : bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android draws edge to edge, so it needs keyboard padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, styles.body, safeAreaPadding]}>
        {header}
        <View style={styles.body}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                floatingButton && styles.contentUnderButton,
                contentStyle,
              ]}
              {...scrollProps}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {floatingButton}
        </View>
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  contentUnderButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
