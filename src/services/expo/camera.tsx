import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';

import type { Permission, QrScannerProps } from '../types';
import { toPermissionState } from './permissions';

export const camera: Permission = {
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
};

export function QrScanner({ onScan, style }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={result => onScan(result.data)}
    />
  );
}
