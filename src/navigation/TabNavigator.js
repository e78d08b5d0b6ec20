import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { CatalogScreen } from '../screens/CatalogScreen';
import { ExercisesScreen } from '../screens/ExercisesScreen';
import { selectSelectedChild } from '../state';
import { strings } from '../translations';
import { TabBar } from './TabBar';
import { FamilyStack, JournalStack, TodayStack } from './tabStacks';

const Tab = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const selectHasExercises = state =>
  selectSelectedChild(state)?.environment === '3-6';

export function TabNavigator() {
  const hasExercises = useSelector(selectHasExercises);
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="TodayTab"
        component={TodayStack}
        options={{ title: strings.navigation.today, iconName: 'sunny' }}
      />
      <Tab.Screen
        name="Activities"
        component={CatalogScreen}
        options={{ title: strings.navigation.activities, iconName: 'grid' }}
      />
      {hasExercises && (
        <Tab.Screen
          name="Exercises"
          component={ExercisesScreen}
          options={{ title: strings.navigation.exercises, iconName: 'shapes' }}
        />
      )}
      <Tab.Screen
        name="JournalTab"
        component={JournalStack}
        options={{ title: strings.navigation.journal, iconName: 'book' }}
      />
      <Tab.Screen
        name="FamilyTab"
        component={FamilyStack}
        options={{ title: strings.navigation.family, iconName: 'people' }}
      />
    </Tab.Navigator>
  );
}
