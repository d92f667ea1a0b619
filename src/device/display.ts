import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

export interface Display {
  /** Sets maximum brightness until the returned function is called. */
  maximizeBrightness(): () => void;
  /** Prevents the screen from sleeping until the returned function is called. */
  keepAwake(): () => void;
}

export function createNativeDisplay(): Display {
  // Brightness calls run in sequence, so that a restore never overtakes the read before it.
  let lastOperation = Promise.resolve();
  let brightnessRequestCount = 0;
  let previousBrightness: number | undefined;
  let keepAwakeCount = 0;

  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation.then(operation, operation);
  }

  async function raiseBrightness(): Promise<void> {
    previousBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  // Android overrides the brightness per window, and removing the override restores auto-brightness.
  async function restoreBrightness(): Promise<void> {
    const brightness = previousBrightness;
    previousBrightness = undefined;
    if (brightness === undefined) return;
    await (Platform.OS === 'android'
      ? Brightness.restoreSystemBrightnessAsync()
      : Brightness.setBrightnessAsync(brightness));
  }

  return {
    maximizeBrightness() {
      brightnessRequestCount += 1;
      if (brightnessRequestCount === 1) enqueueOperation(raiseBrightness);
      return () => {
        brightnessRequestCount -= 1;
        if (brightnessRequestCount === 0) enqueueOperation(restoreBrightness);
      };
    },
    keepAwake() {
      keepAwakeCount += 1;
      const tag = `meguri-${keepAwakeCount}`;
      const activation = activateKeepAwakeAsync(tag);
      return () => void activation.then(() => deactivateKeepAwake(tag));
    },
  };
}
