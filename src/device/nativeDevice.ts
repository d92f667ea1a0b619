import { createNativeAppearance } from './appearance';
import { createNativeCamera } from './camera';
import { createNativeCrashReporter } from './crashReporter';
import type { Device } from './device';
import { createNativeDisplay } from './display';
import { createNativeHaptics } from './haptics';
import { createNativeNetwork } from './network';
import { createNativeOutboxStore } from './outboxStore';
import { createNativeSecureStore, createNativeStorage } from './storage';

/** `adapters` are parameters because Expo Go lacks all or part of their libraries' native code. */
export function createNativeDevice(
  adapters: Pick<Device, 'calendar' | 'notifications' | 'passkeys'>,
): Device {
  return {
    ...adapters,
    appearance: createNativeAppearance(),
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
