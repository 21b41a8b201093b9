import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParams } from '../types/routes/main.type';
import { DiaryNavigator } from './DiaryNavigator';
import { GroupsNavigator } from './GroupsNavigator';
import { HomeNavigator } from './HomeNavigator';
import { SCREEN_OPTIONS } from './screenOptions';
import { TabBar } from './TabBar';
import { WorkoutsNavigator } from './WorkoutsNavigator';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="HomeTab" component={HomeNavigator} />
      <Tab.Screen name="DiaryTab" component={DiaryNavigator} />
      <Tab.Screen name="WorkoutsTab" component={WorkoutsNavigator} />
      <Tab.Screen name="GroupsTab" component={GroupsNavigator} />
    </Tab.Navigator>
  );
}
