import type { Device } from '../../src/device/device';
import type { HapticFeedback } from '../../src/device/haptics';
import type { Network } from '../../src/device/network';
import type { KeyValueStore } from '../../src/device/storage';
import { createCalendarStandIn } from './calendar';
import { createCameraStandIn } from './camera';
import { createCrashReporterStandIn } from './crashReporter';
import { createNotificationsStandIn } from './notifications';
import { createOutboxStoreStandIn } from './outboxStore';
import { createPasskeysStandIn } from './passkeys';

function createHapticsStandIn() {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback: (feedback: HapticFeedback) => void playedFeedback.push(feedback),
  };
}

function createDisplayStandIn() {
  const requestCounts = { brightness: 0, awake: 0 };
  function addRequest(kind: keyof typeof requestCounts): () => void {
    requestCounts[kind] += 1;
    return () => void (requestCounts[kind] -= 1);
  }
  return {
    requestCounts,
    maximizeBrightness: () => addRequest('brightness'),
    keepAwake: () => addRequest('awake'),
  };
}

export type StandInDevice = ReturnType<typeof createStandInDevice>;

/** A device without native modules, for the browser preview and for tests. */
export function createStandInDevice(storage: KeyValueStore, network: Network) {
  return {
    appearance: { setColorScheme: () => {}, hideSplashScreen: () => {} },
    calendar: createCalendarStandIn(),
    camera: createCameraStandIn(),
    crashReporter: createCrashReporterStandIn(),
    display: createDisplayStandIn(),
    haptics: createHapticsStandIn(),
    network,
    notifications: createNotificationsStandIn(),
    outboxStore: createOutboxStoreStandIn(storage),
    passkeys: createPasskeysStandIn(),
    secureStore: storage,
    storage,
  } satisfies Device;
}
