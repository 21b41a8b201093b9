import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import type { DiaryStackParams } from '../types/routes/main.type';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<DiaryStackParams>();

export function DiaryNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Diary" component={DiaryScreen} />
    </Stack.Navigator>
  );
}
