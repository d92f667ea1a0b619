import type { Config } from '../../config.ts';
import { ApiError } from '../../http/errors.ts';

export function getRelyingPartyId(config: Config): string {
  return new URL(config.PASSKEY_ORIGIN).hostname;
}

/** Android identifies an app by the SHA-256 of its signing certificate, given as `AB:CD:...`. */
function getAndroidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** Returns the verification options that a registration and an assertion share. */
export function buildExpectations(config: Config, challenge: string) {
  return {
    expectedChallenge: challenge,
    expectedRPID: getRelyingPartyId(config),
    expectedOrigin: [
      new URL(config.PASSKEY_ORIGIN).origin,
      ...config.ANDROID_CERTIFICATE_FINGERPRINTS.map(getAndroidOrigin),
    ],
    requireUserVerification: true,
  };
}

/** Adds the fields that SimpleWebAuthn requires and that hold no further information. */
export function completeCredential<Credential extends { id: string }>(credential: Credential) {
  return {
    ...credential,
    rawId: credential.id,
    type: 'public-key' as const,
    clientExtensionResults: {},
  };
}

/** SimpleWebAuthn throws a plain `Error` for every response that is malformed or unexpected. */
export function rejectCredential(error: Error): never {
  throw new ApiError('passkey_rejected', error.message);
}
