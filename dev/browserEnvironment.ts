import { TextInput } from 'react-native';
import type { CameraPermission } from '../src/device/camera';
import type { KeyValueStore } from '../src/device/storage';
import { loadStoredValue } from '../src/services/storedValue';
import { DEV_API_PORT, type DevEnvironment } from './environment';
import { createStandInDevice } from './standIns/device';
import { emulateFontScale } from './standIns/fontScale';
import { createSwitchableNetwork } from './standIns/network';

// sessionStorage belongs to one tab and outlasts a reload, so each tab acts as its own phone.
const tabStorage: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

/** Query parameters: `apiUrl`, `menu=hidden`, `fontScale` and `camera` (a `CameraPermission`). */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  const parameters = new URLSearchParams(location.search);
  const isOffline = await loadStoredValue(tabStorage, 'dev.isOffline', false);
  const network = createSwitchableNetwork(
    {
      fetch: (request, init) => fetch(request, init),
      openSocket: (url, protocols) => new WebSocket(url, protocols),
      subscribe: () => () => {},
    },
    isOffline,
  );
  const device = createStandInDevice(tabStorage, network);
  device.camera.permission.setValue((parameters.get('camera') ?? 'granted') as CameraPermission);

  const fontScale = Number(parameters.get('fontScale') ?? 1);
  if (fontScale !== 1) emulateFontScale(fontScale);

  document.addEventListener('paste', ({ clipboardData }) => {
    device.camera.detectCode(clipboardData?.getData('text') ?? '');
  });
  // The bottom sheet calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // End-to-end tests reach the stand-ins through this object.
  Object.assign(globalThis, { devControls: { device, isOffline } });

  return {
    device,
    apiUrl: parameters.get('apiUrl') ?? `http://${location.hostname}:${DEV_API_PORT}`,
    hasMenu: parameters.get('menu') !== 'hidden',
    isOffline,
    cameraStandIn: device.camera,
  };
}
