import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { createNativeDevice } from '../src/device/nativeDevice';
import { createStore } from '../src/services/store';
import { DEV_API_PORT, type DevEnvironment } from './environment';
import { createCalendarStandIn } from './standIns/calendar';
import { createSwitchableNetwork } from './standIns/network';
import { createNotificationsStandIn } from './standIns/notifications';
import { createPasskeysStandIn } from './standIns/passkeys';

async function loadAdapters() {
  if (isRunningInExpoGo()) {
    return {
      calendar: createCalendarStandIn(),
      notifications: createNotificationsStandIn(),
      passkeys: createPasskeysStandIn(),
    };
  }
  const { createNativeCalendar } = await import('../src/device/calendar');
  const { createNativeNotifications } = await import('../src/device/notifications');
  const { createNativePasskeys } = await import('../src/device/passkeys');
  return {
    calendar: createNativeCalendar(),
    notifications: createNativeNotifications(),
    passkeys: createNativePasskeys(),
  };
}

export async function createPhoneEnvironment(): Promise<DevEnvironment> {
  const device = createNativeDevice(await loadAdapters());
  const isOffline = createStore(false);
  // The dev server runs on the machine from which the phone loaded this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

  return {
    device: { ...device, network: createSwitchableNetwork(device.network, isOffline) },
    apiUrl: `http://${hostname}:${DEV_API_PORT}`,
    hasMenu: true,
    isOffline,
  };
}
