import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  ChildSwitcher,
  EmptyState,
  FloatingButton,
  NoChildState,
  ReadOnlyNotice,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SyncNotices,
} from '../../components';
import { getWeekday } from '../../domain';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import {
  selectScheduleEntries,
  selectSelectedChild,
  selectToday,
} from '../../state';
import { strings } from '../../translations';
import { DayAgenda } from './components/DayAgenda';
import { SchoolHoursRow } from './components/SchoolHoursRow';
import { WeekGrid } from './components/WeekGrid';

export function ScheduleScreen({ navigation }) {
  const child = useSelector(selectSelectedChild);
  const entries = useSelector(state => selectScheduleEntries(state, child?.id));
  const currentWeekday = getWeekday(useSelector(selectToday));
  const refreshControl = useRefreshControl();
  const [weekday, setWeekday] = useState(currentWeekday);
  const editSchoolHours = () =>
    navigation.navigate('ChildForm', { childId: child.id });

  function renderSchedule() {
    if (!child) {
      return <NoChildState />;
    }
    if (entries.length === 0 && !child.schoolStart) {
      return (
        <EmptyState
          illustration="emptySchedule"
          title={strings.schedule.emptyTitle}
          message={strings.schedule.emptyMessage(child.name)}
        >
          {!child.isReadOnly && (
            <Button
              variant="text"
              label={strings.schedule.setSchoolHours}
              onPress={editSchoolHours}
            />
          )}
        </EmptyState>
      );
    }
    return (
      <>
        <WeekGrid
          child={child}
          entries={entries}
          currentWeekday={currentWeekday}
          selectedWeekday={weekday}
          onSelect={setWeekday}
        />
        <DayAgenda
          child={child}
          entries={entries}
          weekday={weekday}
          onEdit={block =>
            block.isSchool
              ? editSchoolHours()
              : navigation.navigate('ScheduleEntryForm', { entryId: block.id })
          }
        />
        <SchoolHoursRow child={child} onPress={editSchoolHours} />
      </>
    );
  }

  return (
    <Screen
      columnSize="wide"
      refreshControl={refreshControl}
      header={
        <ScreenHeader>
          <ChildSwitcher />
        </ScreenHeader>
      }
      floatingButton={
        child &&
        !child.isReadOnly && (
          <FloatingButton
            label={strings.schedule.add}
            onPress={() =>
              navigation.navigate('ScheduleEntryForm', { weekday })
            }
          />
        )
      }
    >
      <ScreenTitle title={strings.schedule.title} />
      <SyncNotices />
      <ReadOnlyNotice child={child} />
      {renderSchedule()}
    </Screen>
  );
}
