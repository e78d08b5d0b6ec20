import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FamilyScreen } from '../screens/FamilyScreen';
import { GrowthScreen } from '../screens/GrowthScreen';
import { GuidesScreen } from '../screens/GuidesScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShelfScreen } from '../screens/ShelfScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WeeklyReviewScreen } from '../screens/WeeklyReviewScreen';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

export function TodayStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Shelf" component={ShelfScreen} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
      <Stack.Screen name="Guides" component={GuidesScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
    </Stack.Navigator>
  );
}

export function JournalStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Journal" component={JournalScreen} />
      <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
    </Stack.Navigator>
  );
}

export function FamilyStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Family" component={FamilyScreen} />
      <Stack.Screen name="Growth" component={GrowthScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
