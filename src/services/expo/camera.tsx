import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { Permission, PhotoCameraProps, QrScannerProps } from '../types';
import { toPermissionState } from './permissions';

export const camera: Permission = {
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
};

export function PhotoCamera({ ref, onReady, onError, style }: PhotoCameraProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await viewRef.current?.takePictureAsync();
      if (!photo) {
        throw new Error('takePhoto requires a mounted CameraView.');
      }
      return photo.uri;
    },
  }));

  // `autofocus` keeps its default, which focuses continuously; `on` would focus once and lock.
  return (
    <CameraView
      ref={viewRef}
      style={style}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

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
