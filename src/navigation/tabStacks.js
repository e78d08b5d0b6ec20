import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FamilyScreen } from '../screens/FamilyScreen';
import { GuidesScreen } from '../screens/GuidesScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { ShelfScreen } from '../screens/ShelfScreen';
import { TodayScreen } from '../screens/TodayScreen';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

export function TodayStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Shelf" component={ShelfScreen} />
      <Stack.Screen name="Guides" component={GuidesScreen} />
    </Stack.Navigator>
  );
}

export function JournalStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Journal" component={JournalScreen} />
    </Stack.Navigator>
  );
}

export function FamilyStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Family" component={FamilyScreen} />
    </Stack.Navigator>
  );
}
