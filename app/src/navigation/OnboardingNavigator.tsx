import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { OnboardingDraftProvider } from '../context/OnboardingDraftContext';
import { BirthDateScreen } from '../screens/onboarding/BirthDateScreen';
import {
  ActivityLevelScreen,
  GoalScreen,
  SexScreen,
  WeeklyRateScreen,
} from '../screens/onboarding/ChoiceScreens';
import { ConsentScreen } from '../screens/onboarding/ConsentScreen';
import { DisplayNameScreen } from '../screens/onboarding/DisplayNameScreen';
import {
  HeightScreen,
  StartWeightScreen,
} from '../screens/onboarding/MeasurementScreens';
import { ProposedTargetsScreen } from '../screens/onboarding/ProposedTargetsScreen';
import { PrivacyNoticeScreen } from '../screens/privacy/PrivacyNoticeScreen';
import type { OnboardingStackParams } from '../types/routes/start.type';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<OnboardingStackParams>();

export function OnboardingNavigator(): ReactNode {
  return (
    <OnboardingDraftProvider>
      <Stack.Navigator
        screenOptions={{ ...SCREEN_OPTIONS, animation: 'slide_from_right' }}
      >
        <Stack.Screen name="Consent" component={ConsentScreen} />
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
        <Stack.Screen name="Sex" component={SexScreen} />
        <Stack.Screen name="BirthDate" component={BirthDateScreen} />
        <Stack.Screen name="Height" component={HeightScreen} />
        <Stack.Screen name="StartWeight" component={StartWeightScreen} />
        <Stack.Screen name="ActivityLevel" component={ActivityLevelScreen} />
        <Stack.Screen name="Goal" component={GoalScreen} />
        <Stack.Screen name="WeeklyRate" component={WeeklyRateScreen} />
        <Stack.Screen
          name="ProposedTargets"
          component={ProposedTargetsScreen}
        />
        <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      </Stack.Navigator>
    </OnboardingDraftProvider>
  );
}
