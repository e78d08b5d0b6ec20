import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  HistoryLoadingState,
  ObservationList,
  ReadOnlyNotice,
  SectionHeader,
  SyncNotices,
} from '../../../components';
import { addDays } from '../../../domain';
import {
  selectIsHistoryLoaded,
  selectReflectionConflict,
  selectToday,
} from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useWeekSummary } from '../hooks/useWeekSummary';
import { AreaCounts } from './AreaCounts';
import { DayStrip } from './DayStrip';
import { ReflectionCard } from './ReflectionCard';
import { ReflectionConflictCard } from './ReflectionConflictCard';
import { ShelfChanges } from './ShelfChanges';
import { WeekPicker } from './WeekPicker';

function EmptyWeek({ child, weekStart }) {
  const navigation = useNavigation();
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);
  const today = useSelector(selectToday);
  const sunday = addDays(weekStart, 6);
  if (!isHistoryLoaded) {
    return <HistoryLoadingState />;
  }
  return (
    <EmptyState
      illustration="emptyWeek"
      title={strings.weeklyReview.emptyTitle}
      message={strings.weeklyReview.emptyMessage}
      actionLabel={child.isReadOnly ? undefined : strings.journal.writeNote}
      onAction={() =>
        navigation.navigate(
          'ObservationForm',
          sunday < today ? { date: sunday } : {},
        )
      }
    />
  );
}

export function WeeklyReview({ child, weekStart, onChangeWeek }) {
  const navigation = useNavigation();
  const { observations, days, areaCounts, shelfChanges } = useWeekSummary(
    child.id,
    weekStart,
  );
  const conflict = useSelector(state =>
    selectReflectionConflict(state, child.id, weekStart),
  );
  const listRef = useRef(null);
  const hasNotes = observations.length > 0;
  const openReflectionForm = () =>
    navigation.navigate('ReflectionForm', { childId: child.id, weekStart });

  const header = (
    <>
      <WeekPicker
        childId={child.id}
        weekStart={weekStart}
        onChange={onChangeWeek}
      />
      <SyncNotices />
      <ReadOnlyNotice child={child} />
      {conflict && (
        <ReflectionConflictCard
          conflict={conflict}
          onCombine={openReflectionForm}
        />
      )}
      <DayStrip
        days={days}
        onSelectDate={date => listRef.current.scrollToDate(date)}
      />
      {hasNotes && (
        <AreaCounts childName={child.name} areaCounts={areaCounts} />
      )}
      {shelfChanges.length > 0 && <ShelfChanges shelfChanges={shelfChanges} />}
      {!conflict && (
        <ReflectionCard
          child={child}
          weekStart={weekStart}
          onEdit={openReflectionForm}
        />
      )}
      {hasNotes && (
        <View style={styles.notesHeader}>
          <SectionHeader title={strings.weeklyReview.notesTitle} />
        </View>
      )}
    </>
  );

  return (
    <ObservationList
      ref={listRef}
      observations={observations}
      header={header}
      emptyState={<EmptyWeek child={child} weekStart={weekStart} />}
    />
  );
}

const styles = StyleSheet.create({
  notesHeader: { marginTop: spacing.md, marginBottom: -spacing.sm },
});
