import { verifyAuthenticationResponse } from '@simplewebauthn/server';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { createSignIn, type SignIn } from '../auth/service.ts';
import { CHALLENGE_LIFETIME_SECONDS, consumeChallenge, createChallenge } from './challenges.ts';
import { findCredential, recordCredentialUse } from './queries.ts';
import {
  buildExpectations,
  completeCredential,
  getRelyingPartyId,
  rejectCredential,
} from './relyingParty.ts';
import type { Assertion, RequestOptions } from './schemas.ts';

// Hundreds of attendees share the venue's IP address, and one sign-in makes two requests.
const ADDRESS_RATE_LIMIT = { name: 'passkey_address', maxCount: 6000, windowSeconds: 60 * 60 };

export async function startAssertion(
  dependencies: Dependencies,
  clientAddress: string,
): Promise<RequestOptions> {
  await consumeRateLimit(dependencies, ADDRESS_RATE_LIMIT, clientAddress);
  return {
    challenge: await createChallenge(dependencies, null),
    rpId: getRelyingPartyId(dependencies.config),
    userVerification: 'required',
    timeout: CHALLENGE_LIFETIME_SECONDS * 1000,
  };
}

export async function finishAssertion(
  dependencies: Dependencies,
  clientAddress: string,
  { challenge, credential }: Assertion,
): Promise<SignIn> {
  const { config, pool, clock } = dependencies;
  await consumeRateLimit(dependencies, ADDRESS_RATE_LIMIT, clientAddress);
  await consumeChallenge(dependencies, challenge, null);

  const storedCredential = await findCredential(pool, credential.id);
  if (!storedCredential) throw new ApiError('passkey_rejected', 'credential.id is not registered');

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...buildExpectations(config, challenge),
    response: completeCredential(credential),
    credential: storedCredential,
  }).catch(rejectCredential);
  if (!verified) throw new ApiError('passkey_rejected', 'The signature is invalid');
  if (storedCredential.isDeactivated) throw new ApiError('forbidden', 'The account is deactivated');

  await recordCredentialUse(pool, credential.id, authenticationInfo.newCounter, clock.now());
  return createSignIn(dependencies, storedCredential.userId);
}
