import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

/** `blocked` means that only the system settings can grant the permission. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code, many times a second. */
  onDetect(text: string): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  Preview: ComponentType<CameraPreviewProps>;
}

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function NativeCameraPreview({ isTorchOn, onDetect }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onDetect(data)}
    />
  );
}

export function createNativeCamera(): Camera {
  return {
    getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () =>
      toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
    Preview: NativeCameraPreview,
  };
}
