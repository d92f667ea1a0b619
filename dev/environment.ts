import type { Device } from '../src/device/device';
import type { Store } from '../src/services/store';
import type { CameraStandIn } from './standIns/camera';

export const DEV_API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';

export interface DevEnvironment {
  device: Device;
  apiUrl: string;
  hasMenu: boolean;
  isOffline: Store<boolean>;
  /** Absent on a phone, which has a real camera. */
  cameraStandIn?: CameraStandIn;
}
