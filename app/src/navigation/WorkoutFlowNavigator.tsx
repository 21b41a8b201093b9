import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { WorkoutLogScreen } from '../screens/workouts/WorkoutLogScreen';
import { WorkoutSummaryScreen } from '../screens/workouts/WorkoutSummaryScreen';
import type { WorkoutFlowParams } from '../types/routes/workouts.type';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<WorkoutFlowParams>();

export function WorkoutFlowNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="WorkoutLog" component={WorkoutLogScreen} />
      <Stack.Screen name="WorkoutSummary" component={WorkoutSummaryScreen} />
    </Stack.Navigator>
  );
}
