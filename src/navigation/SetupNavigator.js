import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CreateFamilyScreen } from '../screens/CreateFamilyScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { FamilySetupScreen } from '../screens/FamilySetupScreen';
import { JoinFamilyScreen } from '../screens/JoinFamilyScreen';

const Stack = createNativeStackNavigator();

/** The screens of a signed-in user who has no family. */
export function SetupNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
      <Stack.Screen name="CreateFamily" component={CreateFamilyScreen} />
      <Stack.Screen name="JoinFamily" component={JoinFamilyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
