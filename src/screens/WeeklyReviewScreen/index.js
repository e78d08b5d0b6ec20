import { useSelector } from 'react-redux';
import {
  ChildSwitcher,
  NoChildState,
  Screen,
  ScreenHeader,
} from '../../components';
import { getWeekStart } from '../../domain';
import { selectSelectedChild, selectToday } from '../../state';
import { WeeklyReview } from './components/WeeklyReview';

export function WeeklyReviewScreen({ navigation, route }) {
  const child = useSelector(selectSelectedChild);
  const today = useSelector(selectToday);
  return (
    <Screen
      isScrollable={!child}
      header={
        <ScreenHeader>
          <ChildSwitcher />
        </ScreenHeader>
      }
    >
      {child ? (
        <WeeklyReview
          child={child}
          weekStart={route.params?.weekStart ?? getWeekStart(today)}
          onChangeWeek={weekStart => navigation.setParams({ weekStart })}
        />
      ) : (
        <NoChildState />
      )}
    </Screen>
  );
}
