import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, SectionHeader, Touchable } from '../../../components';
import { getDayBlocks, groupOverlappingBlocks } from '../../../domain';
import { radii, spacing, useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { formatTimeRange } from '../../../utils/format';
import { getBlockColors } from '../getBlockColors';

const MIN_LANE_WIDTH = 104;

function BlockRow({ block, onPress }) {
  const { tint, text } = getBlockColors(useTheme().colors, block);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.block, { backgroundColor: tint }]}
    >
      <AppText variant="bodyStrong">
        {block.isSchool ? strings.schedule.school : block.title}
      </AppText>
      <AppText variant="label" style={{ color: text }}>
        {formatTimeRange(block.start, block.end)}
      </AppText>
      {block.isPending && (
        <AppText variant="caption">{strings.sync.waiting}</AppText>
      )}
    </Container>
  );
}

export function DayAgenda({ child, entries, weekday, onEdit }) {
  const laneWidth = MIN_LANE_WIDTH * useWindowDimensions().fontScale;
  const groups = groupOverlappingBlocks(getDayBlocks(child, entries, weekday));
  return (
    <View style={styles.agenda}>
      <SectionHeader title={strings.common.weekdays[weekday]} />
      {groups.length === 0 && (
        <AppText color="textMuted">{strings.schedule.freeDay}</AppText>
      )}
      {groups.map(lanes => (
        <View key={lanes[0][0].id} style={styles.group}>
          {lanes.map(lane => (
            <View
              key={lane[0].id}
              style={[styles.lane, { flexBasis: laneWidth }]}
            >
              {lane.map(block => (
                <BlockRow
                  key={block.id}
                  block={block}
                  onPress={child.isReadOnly ? undefined : () => onEdit(block)}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  agenda: { gap: spacing.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  lane: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  block: { flexGrow: 1, gap: 2, padding: 14, borderRadius: radii.input },
});
