import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { CoachSessionScreen } from '../screens/coach/CoachSessionScreen';
import { ExerciseDetailScreen } from '../screens/exercises/ExerciseDetailScreen';
import { ExercisesScreen } from '../screens/exercises/ExercisesScreen';
import { ProgramEditorScreen } from '../screens/programs/ProgramEditorScreen';
import { ProgramScreen } from '../screens/programs/ProgramScreen';
import { LogActivityScreen } from '../screens/workouts/LogActivityScreen';
import { WorkoutDetailScreen } from '../screens/workouts/WorkoutDetailScreen';
import { WorkoutEditorScreen } from '../screens/workouts/WorkoutEditorScreen';
import { WorkoutsScreen } from '../screens/workouts/WorkoutsScreen';
import type { WorkoutsStackParams } from '../types/routes/workouts.type';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<WorkoutsStackParams>();

export function WorkoutsNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Workouts" component={WorkoutsScreen} />
      <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
      <Stack.Screen name="WorkoutEditor" component={WorkoutEditorScreen} />
      <Stack.Screen name="LogActivity" component={LogActivityScreen} />
      <Stack.Screen name="Exercises" component={ExercisesScreen} />
      <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
      <Stack.Screen name="Program" component={ProgramScreen} />
      <Stack.Screen name="ProgramEditor" component={ProgramEditorScreen} />
      <Stack.Screen name="Coach" component={CoachScreen} />
      <Stack.Screen name="CoachSession" component={CoachSessionScreen} />
    </Stack.Navigator>
  );
}
