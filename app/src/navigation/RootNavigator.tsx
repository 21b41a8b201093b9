import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isConsentCurrent, PROFILE_ID } from '@sorrel/domain';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { FormatProvider } from '../context/FormatContext';
import { ProfileContext } from '../context/ProfileContext';
import { useSessionState, useUser } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useRecord, useRecords } from '../hooks/useRecords';
import { useSetting } from '../hooks/useSetting';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { HAS_COMPLETED_PULL } from '../storage/SyncStore';
import { ConsentNavigator } from './ConsentNavigator';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SCREEN_OPTIONS } from './screenOptions';
import { SignInNavigator } from './SignInNavigator';

const Stack = createNativeStackNavigator<{ FirstSync: undefined }>();

function ThemedContainer({ children }: PropsWithChildren): ReactNode {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}

function SignedInNavigator(): ReactNode {
  const [hasCompletedPull] = useSetting(
    useUser().storage.settings,
    HAS_COMPLETED_PULL,
  );
  const profile = useRecord('profile', PROFILE_ID);
  const hasTargets = useRecords('targets', { limit: 1 }).length > 0;

  // Until the first pull ends, a missing profile does not mean a new account.
  if (!hasCompletedPull) {
    return (
      <ThemedContainer key="firstSync">
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
        </Stack.Navigator>
      </ThemedContainer>
    );
  }
  if (!profile || !hasTargets) {
    return (
      <ThemedContainer key="onboarding">
        <OnboardingNavigator />
      </ThemedContainer>
    );
  }
  return (
    <ProfileContext value={profile}>
      <FormatProvider units={profile.units}>
        {isConsentCurrent(profile.consent) ? (
          <ThemedContainer>
            <MainNavigator />
          </ThemedContainer>
        ) : (
          <ThemedContainer key="consent">
            <ConsentNavigator />
          </ThemedContainer>
        )}
      </FormatProvider>
    </ProfileContext>
  );
}

export function RootNavigator(): ReactNode {
  const { user } = useSessionState();
  if (user) {
    return <SignedInNavigator />;
  }
  return (
    <ThemedContainer>
      <SignInNavigator />
    </ThemedContainer>
  );
}
