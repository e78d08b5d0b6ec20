import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { convertTimeToHours, groupOverlappingBlocks } from '../../../domain';
import { spacing, useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { getBlockColors } from '../getBlockColors';

/** One day's column of the week grid. `getOffset(hour)` returns a distance from its top. */
export function DayBlocks({ blocks, getOffset, hasTitles }) {
  const { colors } = useTheme();
  return groupOverlappingBlocks(blocks).flatMap(lanes =>
    lanes.flatMap((lane, laneIndex) =>
      lane.map(block => {
        const { tint, text } = getBlockColors(colors, block);
        const top = getOffset(convertTimeToHours(block.start));
        const bounds = {
          top,
          height: getOffset(convertTimeToHours(block.end)) - top,
          left: `${(100 * laneIndex) / lanes.length}%`,
          width: `${100 / lanes.length}%`,
        };
        return (
          <View
            key={block.id}
            style={[
              styles.block,
              bounds,
              { backgroundColor: tint, borderLeftColor: text },
            ]}
          >
            {hasTitles && (
              <AppText
                variant="tab"
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.title, { color: text }]}
              >
                {block.isSchool ? strings.schedule.school : block.title}
              </AppText>
            )}
          </View>
        );
      }),
    ),
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    minHeight: 5,
    borderRadius: 4,
    borderLeftWidth: 3,
    overflow: 'hidden',
  },
  title: { paddingHorizontal: spacing.xs, paddingTop: 2 },
});
