import * as NativePasskeys from 'react-native-passkeys';
import { createNativePasskeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));

// The codes and messages are those of the library's Swift and Kotlin sources.
test.each([
  ['cancelled', 'ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['cancelled', 'Passkey Get', 'UserCancelled'],
  ['cancelled', 'Passkey Create', 'DomError: NotAllowedError - Unknown error'],
  ['no_credential', 'Passkey Get', 'NoCredentials'],
  ['already_registered', 'Passkey Create', 'DomError: InvalidStateError - Unknown error'],
  ['failed', 'ERR_BIOMETRIC', 'Biometrics must be enabled'],
])('returns %s for the code %s with the message "%s"', async (status, code, message) => {
  NativePasskeys.get.mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await createNativePasskeys().getCredential({ challenge: 'AAAA' })).toEqual({ status });
});
