import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens an activity, by way of the Paywall when it is locked. */
export function useOpenActivity() {
  const navigation = useNavigation();
  return function openActivity(activity) {
    const params = { activityId: activity.id };
    if (activity.isLocked) {
      navigation.navigate('Paywall', {
        ...params,
        nextRoute: { name: 'ActivityDetail', params },
      });
    } else {
      navigation.navigate('ActivityDetail', params, { pop: true });
    }
  };
}
