import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure, screen } from '@testing-library/react-native';
import { findInaccessibleControls } from './accessibility';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetInternal: () => null,
}));

configure({ asyncUtilTimeout: 15_000 });

// Every test that renders also checks the controls of the screens on which it ends.
afterEach(async () => {
  const inaccessibleControls = screen.isDetached ? [] : findInaccessibleControls();
  await cleanupAsync();
  expect(inaccessibleControls).toEqual([]);
});
