import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { PasskeyOffer } from '../components/passkeys/PasskeyOffer';
import { HealthConnectProvider } from '../context/HealthConnectContext';
import { usePurchaseSync } from '../hooks/billing/usePurchaseSync';
import { useCommonFoodsDownload } from '../hooks/foods/useCommonFoodsDownload';
import { useDeepLinks } from '../hooks/reminders/useDeepLinks';
import { useReminderScheduling } from '../hooks/reminders/useReminderScheduling';
import { BarcodeScreen } from '../screens/barcode/BarcodeScreen';
import { CustomFoodEditorScreen } from '../screens/customFoods/CustomFoodEditorScreen';
import { LogFoodScreen } from '../screens/logFood/LogFoodScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PhotoScanScreen } from '../screens/photoScan/PhotoScanScreen';
import { PrivacyNoticeScreen } from '../screens/privacy/PrivacyNoticeScreen';
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen';
import { RecipeEditorScreen } from '../screens/recipes/RecipeEditorScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import type { MainStackParams } from '../types/routes/main.type';
import { MODAL_OPTIONS, SCREEN_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import { WorkoutFlowNavigator } from './WorkoutFlowNavigator';

const Stack = createNativeStackNavigator<MainStackParams>();

/** A component of its own, so that these hooks never re-render the navigator. */
function BackgroundTasks(): ReactNode {
  useCommonFoodsDownload();
  useDeepLinks();
  usePurchaseSync();
  useReminderScheduling();
  return null;
}

export function MainNavigator(): ReactNode {
  return (
    <HealthConnectProvider>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="LogFood" component={LogFoodScreen} />
          <Stack.Screen name="Barcode" component={BarcodeScreen} />
          <Stack.Screen name="PhotoScan" component={PhotoScanScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="WorkoutFlow" component={WorkoutFlowNavigator} />
        </Stack.Group>
        <Stack.Screen
          name="CustomFoodEditor"
          component={CustomFoodEditorScreen}
        />
        <Stack.Screen name="Recipes" component={RecipesScreen} />
        <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
        <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      </Stack.Navigator>
      <BackgroundTasks />
      <PasskeyOffer />
    </HealthConnectProvider>
  );
}
