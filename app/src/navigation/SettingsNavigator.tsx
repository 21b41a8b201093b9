import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DataExportScreen } from '../screens/account/DataExportScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PasskeysScreen } from '../screens/account/PasskeysScreen';
import { HealthConnectScreen } from '../screens/healthConnect/HealthConnectScreen';
import { SubscriptionScreen } from '../screens/paywall/SubscriptionScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TargetsScreen } from '../screens/settings/TargetsScreen';
import { TimeZoneScreen } from '../screens/settings/TimeZoneScreen';
import { UnitsScreen } from '../screens/settings/UnitsScreen';
import type { SettingsStackParams } from '../types/routes/settings.type';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Targets" component={TargetsScreen} />
      <Stack.Screen name="Units" component={UnitsScreen} />
      <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="HealthConnect" component={HealthConnectScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
