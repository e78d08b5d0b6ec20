import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useAreaColor } from '../hooks/useAreaColor';

const LABEL_WIDTH = 90;
// The rest of the track holds the count.
const LONGEST_BAR_PERCENT = 84;

function AreaBar({ area, count, maxCount }) {
  const { fontScale } = useWindowDimensions();
  const backgroundColor = useAreaColor(area);
  const label = area
    ? strings.activities.areas[area]
    : strings.weeklyReview.withoutActivity;
  return (
    <View
      accessible
      aria-label={strings.weeklyReview.noteCount(label, count)}
      style={styles.row}
    >
      <AppText
        variant="bodySmall"
        style={[styles.label, { width: LABEL_WIDTH * fontScale }]}
      >
        {label}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {
              width: `${(count / maxCount) * LONGEST_BAR_PERCENT}%`,
              backgroundColor,
            },
          ]}
        />
        <AppText variant="control">{count}</AppText>
      </View>
    </View>
  );
}

export function AreaCounts({ childName, areaCounts }) {
  const maxCount = Math.max(...areaCounts.map(({ count }) => count));
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {strings.weeklyReview.areasTitle(childName)}
      </AppText>
      {areaCounts.map(({ area, count }) => (
        <AreaBar
          key={String(area)}
          area={area}
          count={count}
          maxCount={maxCount}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { maxWidth: '100%' },
  track: {
    flexGrow: 1,
    flexBasis: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: {
    flexShrink: 1,
    minWidth: 14,
    height: 14,
    borderRadius: 7,
    opacity: 0.75,
  },
});
