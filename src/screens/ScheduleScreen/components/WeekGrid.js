import { View } from 'react-native';
import { AppText, Card, Touchable } from '../../../components';
import {
  convertTimeToHours,
  getDayBlocks,
  groupOverlappingBlocks,
  WEEKDAYS,
} from '../../../domain';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { formatHour } from '../../../utils/format';
import { getBlockColors } from '../getBlockColors';

const GRID_HEIGHT = 168;
const DAY_LABEL_HEIGHT = 44;
const HOURS_PER_LINE = 3;
const DEFAULT_HOURS = [9, 18];

/** Returns the labelled hours, which enclose every block of the week. */
function getLineHours(blocks) {
  const hours = [
    ...DEFAULT_HOURS,
    ...blocks.flatMap(({ start, end }) => [start, end].map(convertTimeToHours)),
  ];
  const firstIndex = Math.floor(Math.min(...hours) / HOURS_PER_LINE);
  const lastIndex = Math.ceil(Math.max(...hours) / HOURS_PER_LINE);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * HOURS_PER_LINE,
  );
}

function DayBlocks({ blocks, getOffset }) {
  const styles = useStyles();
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
          />
        );
      }),
    ),
  );
}

/** The whole week on a time axis. Each column is also the selector of its day. */
export function WeekGrid({
  child,
  entries,
  currentWeekday,
  selectedWeekday,
  onSelect,
}) {
  const styles = useStyles();
  const days = WEEKDAYS.map(weekday => ({
    weekday,
    blocks: getDayBlocks(child, entries, weekday),
  }));
  const lineHours = getLineHours(days.flatMap(day => day.blocks));
  const getOffset = hour =>
    (GRID_HEIGHT * (hour - lineHours[0])) / (lineHours.at(-1) - lineHours[0]);

  return (
    <Card style={styles.card}>
      {lineHours.map(hour => (
        <View
          key={hour}
          aria-hidden
          style={[
            styles.hourRow,
            { top: spacing.xs + DAY_LABEL_HEIGHT + getOffset(hour) },
          ]}
        >
          <AppText
            color="textMuted"
            align="right"
            allowFontScaling={false}
            style={styles.hourLabel}
          >
            {formatHour(hour)}
          </AppText>
          <View style={styles.hourLine} />
        </View>
      ))}
      <View
        role="radiogroup"
        aria-label={strings.schedule.day}
        style={styles.days}
      >
        {days.map(({ weekday, blocks }) => {
          const isSelected = weekday === selectedWeekday;
          const unselectedColor =
            weekday === currentWeekday ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={weekday}
              role="radio"
              aria-label={strings.schedule.daySummary(
                strings.common.weekdays[weekday],
                blocks.length,
              )}
              aria-checked={isSelected}
              onPress={() => onSelect(weekday)}
              style={styles.day}
            >
              <View
                style={[styles.dayLabel, isSelected && styles.selectedDayLabel]}
              >
                <AppText
                  variant="tab"
                  color={isSelected ? 'onPrimary' : unselectedColor}
                  allowFontScaling={false}
                >
                  {strings.common.shortWeekdays[weekday]}
                </AppText>
              </View>
              <View style={styles.blocks}>
                <DayBlocks blocks={blocks} getOffset={getOffset} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingTop: spacing.xs, paddingLeft: 0, paddingRight: spacing.xs },
  hourRow: {
    position: 'absolute',
    left: 0,
    right: spacing.sm,
    marginTop: -7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  hourLabel: { width: 38, fontSize: 11, lineHeight: 14 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  days: { flexDirection: 'row', marginLeft: 38 },
  day: { flex: 1 },
  dayLabel: {
    height: 28,
    marginVertical: (DAY_LABEL_HEIGHT - 28) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  selectedDayLabel: { backgroundColor: colors.primary },
  blocks: { height: GRID_HEIGHT, marginHorizontal: 3 },
  block: {
    position: 'absolute',
    minHeight: 5,
    borderRadius: 4,
    borderLeftWidth: 3,
  },
}));
