import type { Appearance } from './appearance';
import type { Calendar } from './calendar';
import type { Camera } from './camera';
import type { CrashReporter } from './crashReporter';
import type { Display } from './display';
import type { Haptics } from './haptics';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { OutboxStore } from './outboxStore';
import type { Passkeys } from './passkeys';
import type { KeyValueStore } from './storage';

/** The phone's capabilities. An entry point creates them and passes them to `createServices`. */
export interface Device {
  appearance: Appearance;
  calendar: Calendar;
  camera: Camera;
  crashReporter: CrashReporter;
  display: Display;
  haptics: Haptics;
  network: Network;
  notifications: Notifications;
  outboxStore: OutboxStore;
  passkeys: Passkeys;
  secureStore: KeyValueStore;
  storage: KeyValueStore;
}
