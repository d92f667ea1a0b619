import { createNativeAppearance } from './appearance';
import { createNativeCalendar } from './calendar';
import { createNativeCamera } from './camera';
import { createNativeCrashReporter } from './crashReporter';
import type { Device } from './device';
import { createNativeDisplay } from './display';
import { createNativeHaptics } from './haptics';
import { createNativeNetwork } from './network';
import { createNativeOutboxStore } from './outboxStore';
import { createNativeSecureStore, createNativeStorage } from './storage';

/** `adapters` are parameters because importing their libraries throws in Expo Go. */
export function createNativeDevice(adapters: Pick<Device, 'notifications' | 'passkeys'>): Device {
  return {
    ...adapters,
    appearance: createNativeAppearance(),
    calendar: createNativeCalendar(),
    camera: createNativeCamera(),
    crashReporter: createNativeCrashReporter(),
    display: createNativeDisplay(),
    haptics: createNativeHaptics(),
    network: createNativeNetwork(),
    outboxStore: createNativeOutboxStore(),
    secureStore: createNativeSecureStore(),
    storage: createNativeStorage(),
  };
}
