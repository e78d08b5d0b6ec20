import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ObservationList,
  ReadOnlyNotice,
  SectionHeader,
  SyncNotices,
} from '../../../components';
import { selectReflectionConflict } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useWeekSummary } from '../hooks/useWeekSummary';
import { AreaCounts } from './AreaCounts';
import { DayStrip } from './DayStrip';
import { EmptyWeekCard } from './EmptyWeekCard';
import { ReflectionCard } from './ReflectionCard';
import { ReflectionConflictCard } from './ReflectionConflictCard';
import { ShelfChanges } from './ShelfChanges';
import { WeekPicker } from './WeekPicker';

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
      <ReadOnlyNotice child={child} />
      {conflict ? (
        <ReflectionConflictCard
          conflict={conflict}
          onCombine={openReflectionForm}
        />
      ) : (
        <SyncNotices />
      )}
      <DayStrip
        days={days}
        onSelectDate={date => listRef.current.scrollToDate(date)}
      />
      {hasNotes ? (
        <AreaCounts childName={child.name} areaCounts={areaCounts} />
      ) : (
        <EmptyWeekCard child={child} weekStart={weekStart} />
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
    />
  );
}

const styles = StyleSheet.create({
  notesHeader: { marginTop: spacing.md, marginBottom: -spacing.sm },
});
