import type { AxiosAdapter } from 'axios';
import type { ColorSchemeName } from 'react-native';
import type { BarcodeScanner } from './barcodeScanner.type';
import type { BillingClient } from './billing.type';
import type {
  Clock,
  Connectivity,
  Haptics,
  Links,
  SecureStorage,
  SqlDatabase,
  Subscribe,
} from './device.type';
import type { HealthConnectClient } from './healthConnect.type';
import type { Notifications } from './notifications.type';
import type { PasskeyClient } from './passkeys.type';
import type { PhotoPicker } from './photoPicker.type';
import type { Sharing } from './sharing.type';

/** Everything that touches the device. An entry point or a test hands these in. */
export type AppDependencies = {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** The BCP 47 tag that numbers and dates follow. */
  getLocale: () => string;
  /** Returns the same connection for the same name. */
  openDatabase: (name: string) => Promise<SqlDatabase>;
  /** Sets the theme of what Android draws: the navigation bar and the text selection menu. */
  setColorScheme: (scheme: ColorSchemeName) => void;
  subscribeToResume: Subscribe;
  barcodeScanner: BarcodeScanner;
  billing: BillingClient;
  clock: Clock;
  connectivity: Connectivity;
  haptics: Haptics;
  healthConnect: HealthConnectClient;
  links: Links;
  notifications: Notifications;
  passkeys: PasskeyClient;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  sharing: Sharing;
};
