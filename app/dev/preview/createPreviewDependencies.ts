import axios from 'axios';
import type { AppDependencies } from '../../src/types/dependencies.type';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { BrowserPasskeyClient } from './BrowserPasskeyClient';
import { BrowserPhotoPicker } from './BrowserPhotoPicker';
import { BrowserSharing } from './BrowserSharing';
import { browserSecureStorage, openBrowserDatabase } from './browserStorage';
import { API_URL } from './devServer';
import { persistHealthConnect } from './persistHealthConnect';

type BrowserStandIns = {
  passkeys: BrowserPasskeyClient;
  photoPicker: BrowserPhotoPicker;
  sharing: BrowserSharing;
};
export type PreviewDependencies = AppDependencies &
  Omit<StandIns, keyof BrowserStandIns> &
  BrowserStandIns;

export function createPreviewDependencies(): PreviewDependencies {
  const standIns = createStandIns(
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  persistHealthConnect(standIns.healthConnect);
  window.addEventListener('online', () =>
    standIns.connectivity.setOnline(true),
  );
  window.addEventListener('offline', () =>
    standIns.connectivity.setOnline(false),
  );

  return {
    ...standIns,
    apiUrl: API_URL,
    httpAdapter: standIns.connectivity.wrapAdapter(axios.getAdapter('xhr')),
    getLocale: () => navigator.language,
    openDatabase: openBrowserDatabase,
    passkeys: new BrowserPasskeyClient(),
    photoPicker: new BrowserPhotoPicker(),
    secureStorage: browserSecureStorage,
    sharing: new BrowserSharing(),
  };
}
