import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentWidth } from '../../hooks/useContentWidth';
import {
  createStyles,
  maxCompactFontScale,
  maxPanelWidth,
  spacing,
} from '../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingButton';
import { MaxFontScaleContext } from '../primitives/AppText';

/**
 * The frame of every screen: safe areas, keyboard avoidance and a centered column.
 *
 * @param props.header Stays above the scrolling content.
 * @param props.footer Buttons that stay below the content and above the keyboard.
 * @param props.isScrollable False when the child is a list that scrolls and pads itself.
 * @param props.columnSize On a tablet: 'narrow' for a form, 'regular', or 'wide' for a grid or two columns.
 * @param props.hasTopInset False when the content draws behind the status bar, and `header` positions itself.
 */
export function Screen({
  header,
  footer,
  floatingButton,
  isScrollable = true,
  columnSize,
  hasTopInset = true,
  contentStyle,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutterWidth } = useContentWidth(columnSize);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const footerPadding = Math.max(bottomInset, spacing.md);
  const columnMargins = { marginHorizontal: gutterWidth };
  const safeAreaPadding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentPadding = {
    paddingHorizontal: gutterWidth + spacing.screen,
    paddingBottom:
      (floatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl) +
      (footer ? 0 : bottomInset),
  };

  return (
    // Android draws edge to edge, so it needs keyboard padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, and may cover the footer's padding for it.
      keyboardVerticalOffset={footer ? spacing.md - footerPadding : 0}
      style={styles.screen}
    >
      <View style={[styles.body, safeAreaPadding]}>
        <MaxFontScaleContext value={maxCompactFontScale}>
          {hasTopInset ? <View style={columnMargins}>{header}</View> : header}
        </MaxFontScaleContext>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              contentPadding,
              contentStyle,
            ]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, columnMargins]}>{children}</View>
        )}
        {floatingButton && (
          <View style={[styles.floatingButton, columnMargins]}>
            {floatingButton}
          </View>
        )}
      </View>
      {footer && (
        <MaxFontScaleContext value={maxCompactFontScale}>
          <View style={[styles.footer, { paddingBottom: footerPadding }]}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        </MaxFontScaleContext>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs },
  floatingButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.lg,
  },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: {
    width: '100%',
    maxWidth: maxPanelWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
}));
