import { navigateToTabScreen } from './navigateToTabScreen';

/** Opens the subject of an inbox item, a push or the daily reminder. */
export function openNotificationTarget(navigation, { type, targetRef }) {
  switch (type) {
    case 'observation':
      return navigation.navigate('Observation', { observationId: targetRef });
    case 'member_joined':
      return navigateToTabScreen(navigation, 'FamilyTab', 'Family');
    case 'reminder':
      return navigation.navigate('ObservationForm');
    default:
      return navigateToTabScreen(navigation, 'TodayTab', 'Inbox');
  }
}
