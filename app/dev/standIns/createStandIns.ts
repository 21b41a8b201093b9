import { noop } from 'es-toolkit';
import { subscribeToResume } from '../../src/native/appState';
import { createSystemClock } from '../../src/native/clock';
import type { AppDependencies } from '../../src/types/dependencies.type';
import { AdjustableClock } from './AdjustableClock';
import { FakeBarcodeScanner } from './FakeBarcodeScanner';
import { FakeBillingClient } from './FakeBillingClient';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeHealthConnectClient } from './FakeHealthConnectClient';
import { FakeLinks } from './FakeLinks';
import { FakeNotifications } from './FakeNotifications';
import { FakePasskeyClient } from './FakePasskeyClient';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeSharing } from './FakeSharing';

export type StandIns = Pick<
  AppDependencies,
  'haptics' | 'setColorScheme' | 'subscribeToResume'
> & {
  barcodeScanner: FakeBarcodeScanner;
  billing: FakeBillingClient;
  clock: AdjustableClock;
  connectivity: FakeConnectivity;
  healthConnect: FakeHealthConnectClient;
  links: FakeLinks;
  notifications: FakeNotifications;
  passkeys: FakePasskeyClient;
  photoPicker: FakePhotoPicker;
  sharing: FakeSharing;
};

/** The in-memory stand-ins that the preview and the screen tests start from. */
export function createStandIns(timeZone: string): StandIns {
  const clock = new AdjustableClock(createSystemClock(() => timeZone));
  return {
    setColorScheme: noop,
    subscribeToResume,
    barcodeScanner: new FakeBarcodeScanner(),
    billing: new FakeBillingClient(),
    clock,
    connectivity: new FakeConnectivity(),
    haptics: { playLightImpact: noop },
    healthConnect: new FakeHealthConnectClient(clock.getNowMs),
    links: new FakeLinks(),
    notifications: new FakeNotifications(),
    passkeys: new FakePasskeyClient(),
    photoPicker: new FakePhotoPicker(),
    sharing: new FakeSharing(),
  };
}
