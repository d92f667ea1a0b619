import type { Phone } from './phone.ts';

/** Gives the phone a platform authenticator whose user passes every prompt. */
export async function addVirtualAuthenticator({ devTools }: Phone): Promise<void> {
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
