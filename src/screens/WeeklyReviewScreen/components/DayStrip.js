import dayjs from 'dayjs';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, Touchable } from '../../../components';
import { getWeekday } from '../../../domain';
import { useWeekOverhang } from '../../../hooks/useWeekOverhang';
import { selectToday } from '../../../state';
import {
  createStyles,
  maxCompactFontScale,
  radii,
  spacing,
} from '../../../theme';
import { strings } from '../../../translations';
import { useAreaColor } from '../hooks/useAreaColor';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 7;
const STRIP_PADDING = 2;

function NoteDot({ area }) {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: useAreaColor(area) }]} />;
}

function Day({ date, areas, isToday, onPress }) {
  const styles = useStyles();
  const weekday = strings.common.weekdays[getWeekday(date)];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={strings.weeklyReview.noteCount(weekday, areas.length)}
      onPress={onPress}
      style={[styles.day, isToday && styles.today]}
    >
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={maxCompactFontScale}
      >
        {weekday[0]}
      </AppText>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={maxCompactFontScale}>
        {dayjs(date).date()}
      </AppText>
      <View style={styles.dots}>
        {areas.slice(0, MAX_DOT_COUNT).map((area, index) => (
          <NoteDot key={index} area={area} />
        ))}
      </View>
    </Container>
  );
}

/** The week at a glance. A day with notes is a button that calls `onSelectDate`. */
export function DayStrip({ days, onSelectDate }) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const overhang = useWeekOverhang(2 * STRIP_PADDING);
  return (
    <Card style={[styles.strip, { marginHorizontal: -overhang }]}>
      {days.map(({ date, areas }) => (
        <Day
          key={date}
          date={date}
          areas={areas}
          isToday={date === today}
          onPress={areas.length > 0 ? () => onSelectDate(date) : undefined}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 0, padding: STRIP_PADDING },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.card - STRIP_PADDING,
  },
  today: { backgroundColor: colors.primaryTint },
  dots: {
    height: DOT_SIZE,
    flexDirection: 'row',
    gap: 2,
    marginTop: spacing.xs,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
}));
