import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createNativeDisplay } from './display';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

let brightness: number;

function waitForNativeCalls(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  brightness = 0.3;
  jest.clearAllMocks();
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => brightness);
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (value) => {
    brightness = value;
  });
});

test('sets maximum brightness and restores the earlier value', async () => {
  const restoreBrightness = createNativeDisplay().maximizeBrightness();
  await waitForNativeCalls();
  expect(brightness).toBe(1);

  restoreBrightness();
  await waitForNativeCalls();
  expect(brightness).toBe(0.3);
});

test('restores the earlier value after leaving and returning without a pause', async () => {
  const display = createNativeDisplay();

  display.maximizeBrightness()();
  display.maximizeBrightness()();
  await waitForNativeCalls();

  expect(brightness).toBe(0.3);
});

test('stays at maximum until the last of two requests ends', async () => {
  const display = createNativeDisplay();
  const endFirstRequest = display.maximizeBrightness();
  display.maximizeBrightness();

  endFirstRequest();
  await waitForNativeCalls();

  expect(brightness).toBe(1);
});

test('leaves the brightness unchanged if the earlier value cannot be read', async () => {
  jest.mocked(Brightness.getBrightnessAsync).mockRejectedValueOnce(new Error('Read failed'));

  createNativeDisplay().maximizeBrightness()();
  await waitForNativeCalls();

  expect(brightness).toBe(0.3);
});

test('returns to the system brightness on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  createNativeDisplay().maximizeBrightness()();
  await waitForNativeCalls();
  platform.restore();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('releases only its own keep-awake tag', async () => {
  const display = createNativeDisplay();
  const allowSleep = display.keepAwake();
  display.keepAwake();

  allowSleep();
  await waitForNativeCalls();

  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(firstCall).not.toEqual(secondCall);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
});
