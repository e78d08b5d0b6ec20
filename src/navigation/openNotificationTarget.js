import { navigateToTabScreen } from './navigateToTabScreen';

/** Opens the subject of an inbox item, a push or the daily reminder. */
export function openNotificationTarget(navigation, { type, targetRef }) {
  switch (type) {
    case 'observation':
      return navigation.navigate('Observation', { observationId: targetRef });
    case 'member_joined':
      return navigateToTabScreen(navigation, 'FamilyTab', 'Family');
    case 'reminder':
      // With `merge`, a form that is already open keeps its params.
      return navigation.navigate('ObservationForm', undefined, { merge: true });
    default:
      return navigateToTabScreen(navigation, 'TodayTab', 'Inbox');
  }
}
