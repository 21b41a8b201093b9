import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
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
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const hasTorch = device?.hasTorch ?? false;
  const output = useBarcodeScannerOutput({
    barcodeFormats: DETECTED_FORMATS,
    onBarcodeScanned(barcodes) {
      if (barcodes.length > 0) {
        onScan(barcodes.map(convertBarcode));
      }
    },
    onError,
  });

  useEffect(() => onTorchAvailable(hasTorch), [hasTorch, onTorchAvailable]);

  if (!device) {
    return null;
  }
  // Setting the torch mode of a camera that is not running is an error.
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={hasTorch && isRunning ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const visionCameraScanner: BarcodeScanner = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  CameraView,
};
