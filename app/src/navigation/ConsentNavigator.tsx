import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DataExportScreen } from '../screens/account/DataExportScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { ConsentRenewalScreen } from '../screens/privacy/ConsentRenewalScreen';
import { PrivacyNoticeScreen } from '../screens/privacy/PrivacyNoticeScreen';
import type { ConsentStackParams } from '../types/routes/start.type';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<ConsentStackParams>();

/** All that a user can open while their consent is outdated. */
export function ConsentNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="ConsentRenewal" component={ConsentRenewalScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
