import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { PrivacyNoticeScreen } from '../screens/privacy/PrivacyNoticeScreen';
import { CodeEntryScreen } from '../screens/signIn/CodeEntryScreen';
import { EmailEntryScreen } from '../screens/signIn/EmailEntryScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import type { SignInStackParams } from '../types/routes/start.type';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<SignInStackParams>();

export function SignInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
