import { useWindowDimensions, View } from 'react-native';
import { AppText, Card, Touchable } from '../../../components';
import { convertTimeToHours, getDayBlocks, WEEKDAYS } from '../../../domain';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useWeekOverhang } from '../../../hooks/useWeekOverhang';
import { createStyles, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatHour } from '../../../utils/format';
import { DayBlocks } from './DayBlocks';

const GRID_HEIGHTS = { phone: 168, tablet: 380 };
const AXIS_WIDTH = 40;
const SIDE_PADDING = 2;
// A narrower window cannot hold both the hour labels and seven touch targets.
const MIN_WIDTH_FOR_AXIS = 360;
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

/** The whole week on a time axis. Each column is also the selector of its day. */
export function WeekGrid({
  child,
  entries,
  currentWeekday,
  selectedWeekday,
  onSelect,
}) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const gridHeight = isTablet ? GRID_HEIGHTS.tablet : GRID_HEIGHTS.phone;
  const hasAxis = useWindowDimensions().width >= MIN_WIDTH_FOR_AXIS;
  const paddingLeft = hasAxis ? AXIS_WIDTH : SIDE_PADDING;
  const overhang = useWeekOverhang(paddingLeft + SIDE_PADDING);
  const days = WEEKDAYS.map(weekday => ({
    weekday,
    blocks: getDayBlocks(child, entries, weekday),
  }));
  const lineHours = getLineHours(days.flatMap(day => day.blocks));
  const getOffset = hour =>
    (gridHeight * (hour - lineHours[0])) / (lineHours.at(-1) - lineHours[0]);

  return (
    <Card style={[styles.card, { paddingLeft, marginHorizontal: -overhang }]}>
      {lineHours.map(hour => (
        <View
          key={hour}
          aria-hidden
          style={[
            styles.hourRow,
            { top: spacing.xs + DAY_LABEL_HEIGHT + getOffset(hour) },
          ]}
        >
          {hasAxis && (
            <AppText
              color="textMuted"
              align="right"
              allowFontScaling={false}
              style={styles.hourLabel}
            >
              {formatHour(hour)}
            </AppText>
          )}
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
              <View aria-hidden style={[styles.blocks, { height: gridHeight }]}>
                <DayBlocks
                  blocks={blocks}
                  getOffset={getOffset}
                  hasTitles={isTablet}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingTop: spacing.xs, paddingRight: SIDE_PADDING },
  hourRow: {
    position: 'absolute',
    left: 0,
    right: spacing.sm,
    marginTop: -7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  hourLabel: { width: AXIS_WIDTH - 2, fontSize: 11, lineHeight: 14 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  days: { flexDirection: 'row' },
  day: { flex: 1 },
  dayLabel: {
    height: 28,
    marginHorizontal: 2,
    marginVertical: (DAY_LABEL_HEIGHT - 28) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  selectedDayLabel: { backgroundColor: colors.primary },
  blocks: { marginHorizontal: 3 },
}));
