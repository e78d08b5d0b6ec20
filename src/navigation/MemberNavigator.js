import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ActivityDetailScreen } from '../screens/ActivityDetailScreen';
import { ActivityStepsScreen } from '../screens/ActivityStepsScreen';
import { ChildFormScreen } from '../screens/ChildFormScreen';
import { ExerciseScreen } from '../screens/ExerciseScreen';
import { GuideReaderScreen } from '../screens/GuideReaderScreen';
import { NotSavedScreen } from '../screens/NotSavedScreen';
import { ObservationFormScreen } from '../screens/ObservationFormScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** The screens of a family member: the tabs, and everything that covers the tab bar. */
export function MemberNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ActivityDetail"
        component={ActivityDetailScreen}
        getId={({ params }) => params.activityId}
      />
      <Stack.Screen
        name="Exercise"
        component={ExerciseScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="GuideReader" component={GuideReaderScreen} />
      <Stack.Screen name="NotSaved" component={NotSavedScreen} />
      {/* Not native modals, which would cover the toast host on iOS. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="ActivitySteps" component={ActivityStepsScreen} />
        <Stack.Screen name="ChildForm" component={ChildFormScreen} />
        <Stack.Screen
          name="ObservationForm"
          component={ObservationFormScreen}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
