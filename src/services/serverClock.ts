import type { KeyValueStore } from '../device/storage';
import { loadStoredValue } from './storedValue';

const OFFSET_TOLERANCE_MS = 1000;

/** The server's time, which decides every rule whatever the phone's clock says. */
export interface ServerClock {
  now(): Date;
  synchronize(serverTime: string): void;
}

export async function loadServerClock(storage: KeyValueStore): Promise<ServerClock> {
  const offsetMs = await loadStoredValue(storage, 'serverClockOffsetMs', 0);
  return {
    now: () => new Date(Date.now() + offsetMs.getValue()),
    synchronize(serverTime) {
      const measuredOffsetMs = Date.parse(serverTime) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs.getValue()) > OFFSET_TOLERANCE_MS) {
        offsetMs.setValue(measuredOffsetMs);
      }
    },
  };
}
