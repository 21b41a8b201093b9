import type { BarcodeFormat } from '@sorrel/domain';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  BarcodeCameraProps,
  BarcodeScanner,
} from '../../src/types/barcodeScanner.type';

export class FakeBarcodeScanner implements BarcodeScanner {
  private isPermissionGranted = true;
  /** The props of the mounted camera view. */
  camera: BarcodeCameraProps | null = null;

  readonly hasPermission = (): boolean => this.isPermissionGranted;

  readonly requestPermission = async (): Promise<boolean> =>
    this.isPermissionGranted;

  readonly CameraView = (props: BarcodeCameraProps): ReactNode => (
    <FakeCameraView {...props} onUpdate={this.setCamera} />
  );

  setPermission(isGranted: boolean): void {
    this.isPermissionGranted = isGranted;
  }

  /** Delivers one frame, unless the camera is off. */
  scanCode(value: string, format: BarcodeFormat): void {
    if (this.camera?.isActive) {
      this.camera.onScan([{ value, format }]);
    }
  }

  private readonly setCamera = (camera: BarcodeCameraProps | null): void => {
    this.camera = camera;
  };
}

function FakeCameraView({
  onUpdate,
  ...camera
}: BarcodeCameraProps & {
  onUpdate: (camera: BarcodeCameraProps | null) => void;
}): ReactNode {
  useEffect(() => {
    onUpdate(camera);
    camera.onTorchAvailable(true);
    return () => onUpdate(null);
  });
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: camera.isTorchOn ? '#94a3b8' : '#566379' },
      ]}
    />
  );
}
