import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ExamsScreen } from '../screens/Exams';
import { HardScreen } from '../screens/Hard';
import { ProgressScreen } from '../screens/Progress';
import { SettingsScreen } from '../screens/Settings';
import { StudyScreen } from '../screens/Study';
import { CapsuleTabBar } from './CapsuleTabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <CapsuleTabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Study" component={StudyScreen} />
      <Tabs.Screen name="Exams" component={ExamsScreen} />
      <Tabs.Screen name="Hard" component={HardScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
