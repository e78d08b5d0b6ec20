import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ActivityDetailScreen } from '../screens/ActivityDetailScreen';
import { ActivityStepsScreen } from '../screens/ActivityStepsScreen';
import { ChildFormScreen } from '../screens/ChildFormScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DisplayNameScreen } from '../screens/DisplayNameScreen';
import { ExerciseScreen } from '../screens/ExerciseScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { GrowthFormScreen } from '../screens/GrowthFormScreen';
import { GuideReaderScreen } from '../screens/GuideReaderScreen';
import { NotSavedScreen } from '../screens/NotSavedScreen';
import { ObservationFormScreen } from '../screens/ObservationFormScreen';
import { ObservationScreen } from '../screens/ObservationScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { ReflectionFormScreen } from '../screens/ReflectionFormScreen';
import { ScheduleEntryFormScreen } from '../screens/ScheduleEntryFormScreen';
import { NotificationRouter } from './NotificationRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const renderLayout = layoutProps => <NotificationRouter {...layoutProps} />;

/** The screens of a family member: the tabs, and everything that covers the tab bar. */
export function MemberNavigator() {
  return (
    <Stack.Navigator
      layout={renderLayout}
      screenOptions={{ headerShown: false }}
    >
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
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen
        name="Observation"
        component={ObservationScreen}
        getId={({ params }) => params.observationId}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      {/* Not native modals, which would cover the toast host on iOS. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="ActivitySteps" component={ActivityStepsScreen} />
        <Stack.Screen name="ChildForm" component={ChildFormScreen} />
        <Stack.Screen name="GrowthForm" component={GrowthFormScreen} />
        <Stack.Screen
          name="ScheduleEntryForm"
          component={ScheduleEntryFormScreen}
        />
        <Stack.Screen
          name="ObservationForm"
          component={ObservationFormScreen}
        />
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="ReflectionForm" component={ReflectionFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
