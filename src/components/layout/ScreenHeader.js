import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { minTouchTarget, spacing } from '../../theme';
import { strings } from '../../translations';
import { IconButton } from '../controls/IconButton';
import { ScreenTitle } from './ScreenTitle';

/**
 * The top row of a screen. A tab's first screen passes `title`; other screens get a
 * Back or Close button and start their content with `ScreenTitle`. Children sit on the right.
 */
export function ScreenHeader({
  title,
  isModal = false,
  onBack,
  style,
  children,
}) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, title && styles.wrappingHeader, style]}>
      {title ? (
        <ScreenTitle title={title} />
      ) : (
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? strings.common.close : strings.common.back}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  wrappingHeader: { flexWrap: 'wrap' },
  actions: {
    flexShrink: 1,
    minHeight: minTouchTarget.adult,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
