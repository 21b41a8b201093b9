import type { ReactNode } from 'react';
import type { PreviewDependencies } from '../preview/createPreviewDependencies';
import { AccountSection } from './AccountSection';
import { BarcodeSection } from './BarcodeSection';
import { BillingSection } from './BillingSection';
import { CoachSection } from './CoachSection';
import { DeviceSection } from './DeviceSection';
import { HealthConnectSection } from './HealthConnectSection';
import { NotificationsSection } from './NotificationsSection';
import { PhotoScanSection } from './PhotoScanSection';

/** Drives the preview's stand-ins. */
export function Panel({
  dependencies,
}: {
  dependencies: PreviewDependencies;
}): ReactNode {
  return (
    <>
      <AccountSection />
      <DeviceSection {...dependencies} />
      <BarcodeSection {...dependencies} />
      <PhotoScanSection {...dependencies} />
      <CoachSection />
      <BillingSection {...dependencies} />
      <HealthConnectSection {...dependencies} />
      <NotificationsSection {...dependencies} />
    </>
  );
}
