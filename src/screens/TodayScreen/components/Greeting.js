import { useSelector } from 'react-redux';
import { ScreenTitle } from '../../../components';
import { selectNow } from '../../../state';
import { strings } from '../../../translations';

function selectDayPeriod(state) {
  const hour = new Date(selectNow(state)).getHours();
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function Greeting() {
  return (
    <ScreenTitle
      title={strings.today.greetings[useSelector(selectDayPeriod)]}
    />
  );
}
