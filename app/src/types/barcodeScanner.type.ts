import type { BarcodeFormat } from '@sorrel/domain';
import type { ComponentType } from 'react';

export type ScannedCode = { value: string; format: BarcodeFormat };

export type BarcodeCameraProps = {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a code. */
  onScan: (codes: ScannedCode[]) => void;
  onError: () => void;
  onTorchAvailable: (isAvailable: boolean) => void;
};

export type BarcodeScanner = {
  hasPermission: () => boolean;
  /** Resolves to whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. */
  CameraView: ComponentType<BarcodeCameraProps>;
};
