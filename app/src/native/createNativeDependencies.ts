import axios from 'axios';
import { Appearance } from 'react-native';
import Config from 'react-native-config';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales, getTimeZone } from 'react-native-localize';
import { z } from 'zod';
import type { AppDependencies } from '../types/dependencies.type';
import { subscribeToResume } from './appState';
import { visionCameraScanner } from './barcodeScanner';
import { createBillingClient } from './billing';
import { createSystemClock } from './clock';
import { createNetInfoConnectivity } from './connectivity';
import { createHealthConnectClient } from './healthConnect';
import { androidLinks } from './links';
import { createNotifications } from './notifications';
import { createPasskeyClient } from './passkeys';
import { createPhotoPicker } from './photoPicker';
import { keystoreStorage } from './secureStorage';
import { createSharing } from './sharing';
import { openSqliteDatabase } from './sqlite';

export function createNativeDependencies(): AppDependencies {
  return {
    apiUrl: z
      .url('SORREL_API_URL must be set to a URL when the app is built')
      .parse(Config.SORREL_API_URL),
    httpAdapter: axios.getAdapter('xhr'),
    getLocale: () => getLocales()[0]?.languageTag ?? 'en-GB',
    openDatabase: openSqliteDatabase,
    setColorScheme: Appearance.setColorScheme,
    subscribeToResume,
    barcodeScanner: visionCameraScanner,
    billing: createBillingClient(),
    clock: createSystemClock(getTimeZone),
    connectivity: createNetInfoConnectivity(),
    haptics: { playLightImpact: () => trigger('impactLight') },
    healthConnect: createHealthConnectClient(),
    links: androidLinks,
    notifications: createNotifications(),
    passkeys: createPasskeyClient(),
    photoPicker: createPhotoPicker(),
    secureStorage: keystoreStorage,
    sharing: createSharing(),
  };
}
