import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { WeightScreen } from '../screens/weight/WeightScreen';
import type { HomeStackParams } from '../types/routes/main.type';
import { SCREEN_OPTIONS } from './screenOptions';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createNativeStackNavigator<HomeStackParams>();

export function HomeNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Weight" component={WeightScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="SettingsStack" component={SettingsNavigator} />
    </Stack.Navigator>
  );
}
