import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  Camera as ExpoCamera,
  CameraView as ExpoCameraView,
  type PermissionResponse,
  PermissionStatus,
} from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { bookmarkCodeSchema } from '@/store/schemas/bookmarkCode';

import type { Camera, CameraPermission, CameraViewProps } from '../Camera';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'aztec',
    'codabar',
    'code128',
    'code39',
    'code93',
    'datamatrix',
    'ean13',
    'ean8',
    'itf14',
    'pdf417',
    'qr',
    'upc_a',
    'upc_e',
  ],
};

const codeFormatSchema = bookmarkCodeSchema.shape.format.catch('other');

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status;
}

function NativeCameraView({ isTorchOn, onCodeDetected, onUnavailable }: CameraViewProps): ReactNode {
  function handleBarcodeScanned({ type, raw, data }: BarcodeScanningResult): void {
    // On Android, `data` is a display value that can omit content, and a missing value is the string "null".
    const value = [raw, data].find((text) => text && text !== 'null');
    if (value) onCodeDetected({ value, format: codeFormatSchema.parse(type) });
  }

  return (
    <ExpoCameraView
      barcodeScannerSettings={BARCODE_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={handleBarcodeScanned}
      onMountError={() => onUnavailable()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeCamera(): Camera {
  return {
    getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () => toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
    CameraView: NativeCameraView,
  };
}
