import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Icon, IconButton, Touchable } from '../../../components';
import {
  addDays,
  formatLocalDate,
  getWeekStart,
  parseLocalDate,
} from '../../../domain';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useServices } from '../../../services/ServicesContext';
import { selectToday, selectWeekObservations } from '../../../state';
import { maxCompactFontScale, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatWeekRange } from '../../../utils/format';

export function WeekPicker({ childId, weekStart, onChange }) {
  const { Dialog } = useServices().dateTimePicker;
  const isNarrowScreen = useIsNarrowScreen();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const today = useSelector(selectToday);
  const nextWeekStart = addDays(weekStart, 7);
  // A member in a later time zone can already have written in the next week.
  const hasNextWeek = useSelector(
    state =>
      nextWeekStart <= today ||
      selectWeekObservations(state, childId, nextWeekStart).length > 0,
  );
  const sunday = dayjs(addDays(weekStart, 6));
  const weekRange = formatWeekRange(weekStart);

  function confirmDate(date) {
    setIsDialogOpen(false);
    onChange(getWeekStart(formatLocalDate(date)));
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={strings.weeklyReview.changeWeek(weekRange)}
        onPress={() => setIsDialogOpen(true)}
        style={styles.title}
      >
        <AppText
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={maxCompactFontScale}
        >
          {sunday.isSame(today, 'year')
            ? strings.weeklyReview.title
            : strings.weeklyReview.titleWithYear(sunday.year())}{' '}
          <Icon name="chevron-down" size={12} color="textMuted" />
        </AppText>
        <AppText variant={isNarrowScreen ? 'heading' : 'title'}>
          {weekRange}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-back"
        label={strings.weeklyReview.previousWeek}
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <IconButton
        icon="chevron-forward"
        label={strings.weeklyReview.nextWeek}
        disabled={!hasNextWeek}
        onPress={() => onChange(nextWeekStart)}
      />
      {isDialogOpen && (
        <Dialog
          mode="date"
          title={strings.weeklyReview.chooseWeek}
          value={parseLocalDate(weekStart)}
          maximumDate={parseLocalDate(today)}
          onConfirm={confirmDate}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons align to the top, so they stay under the thumb when a longer title wraps.
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
