import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import {
  type Barcode,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type {
  BarcodeCameraProps,
  BarcodeScanner,
  ScannedCode,
} from '../types/barcodeScanner.type';

// Every format is detected, so that the app can say when a code is not a product barcode.
const DETECTED_FORMATS: TargetBarcodeFormat[] = ['all-formats'];
const PRODUCT_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e'] as const;

function convertBarcode({ rawValue = '', format }: Barcode): ScannedCode {
  return {
    value: rawValue,
    format:
      PRODUCT_FORMATS.find(productFormat => productFormat === format) ??
      'other',
  };
}

function CameraView({
  isActive,
  isTorchOn,
  onScan,
  onError,
  onTorchAvailable,
}: BarcodeCameraProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const output = useBarcodeScannerOutput({
    barcodeFormats: DETECTED_FORMATS,
    onBarcodeScanned(barcodes) {
      // Frames keep arriving while the camera stops.
      if (isActive && barcodes.length > 0) {
        onScan(barcodes.map(convertBarcode));
      }
    },
    onError: error => console.warn('analyzing a camera frame failed', error),
  });

  useEffect(() => onTorchAvailable(hasTorch), [hasTorch, onTorchAvailable]);

  // A second tap or a stop cancels a torch request, which the `torchMode` prop would report as a camera failure.
  useEffect(() => {
    if (hasTorch && isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn('setTorchMode failed', error));
    }
  }, [hasTorch, isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      // Given a position, the session reports a missing camera through `onError`.
      device="back"
      outputs={[output]}
      isActive={isActive}
      // The default surface supports neither screen transitions nor views above it.
      implementationMode="compatible"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function hasPermission(): boolean {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export const visionCameraScanner: BarcodeScanner = {
  hasPermission,
  // Requesting a granted permission still pauses and resumes the app.
  requestPermission: async () =>
    hasPermission() || VisionCamera.requestCameraPermission(),
  CameraView,
};
