import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme';

/** A row of chips that scrolls to the screen's edges from inside padded content. */
export function ChipRow({ wrapsOnTablet = false, children }) {
  if (useIsTablet() && wrapsOnTablet) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
