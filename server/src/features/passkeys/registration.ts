import { verifyRegistrationResponse } from '@simplewebauthn/server';
import { cose } from '@simplewebauthn/server/helpers';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { CHALLENGE_LIFETIME_SECONDS, consumeChallenge, createChallenge } from './challenges.ts';
import { getPasskeyOwner, insertPasskey } from './queries.ts';
import {
  buildExpectations,
  completeCredential,
  getRelyingPartyId,
  rejectCredential,
} from './relyingParty.ts';
import type { CreationOptions, Registration } from './schemas.ts';

const MAX_PASSKEY_COUNT = 10;
const ALGORITHM_IDS = [cose.COSEALG.ES256, cose.COSEALG.EdDSA, cose.COSEALG.RS256];
const USER_RATE_LIMIT = { name: 'passkey_registration', maxCount: 30, windowSeconds: 60 * 60 };

export async function startRegistration(
  dependencies: Dependencies,
  userId: string,
): Promise<CreationOptions> {
  await consumeRateLimit(dependencies, USER_RATE_LIMIT, userId);
  const { authId, email, credentialIds } = await getPasskeyOwner(dependencies.pool, userId);
  if (credentialIds.length >= MAX_PASSKEY_COUNT) {
    throw new ApiError('limit_reached', `An account has at most ${MAX_PASSKEY_COUNT} passkeys`);
  }

  return {
    challenge: await createChallenge(dependencies, userId),
    rp: { id: getRelyingPartyId(dependencies.config), name: 'Meguri' },
    user: { id: Buffer.from(authId).toString('base64url'), name: email, displayName: email },
    pubKeyCredParams: ALGORITHM_IDS.map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: credentialIds.map((id) => ({ type: 'public-key', id })),
    // A discoverable credential signs in without an e-mail address.
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
    timeout: CHALLENGE_LIFETIME_SECONDS * 1000,
  };
}

export async function finishRegistration(
  dependencies: Dependencies,
  userId: string,
  { challenge, credential }: Registration,
): Promise<void> {
  const { config, pool, clock } = dependencies;
  await consumeChallenge(dependencies, challenge, userId);

  const { verified, registrationInfo } = await verifyRegistrationResponse({
    ...buildExpectations(config, challenge),
    response: completeCredential(credential),
    supportedAlgorithmIDs: ALGORITHM_IDS,
  }).catch(rejectCredential);
  if (!verified) throw new ApiError('passkey_rejected', 'The attestation is invalid');
  if (registrationInfo.credential.id !== credential.id) {
    throw new ApiError('passkey_rejected', 'credential.id differs from the attested id');
  }

  const isInserted = await insertPasskey(pool, {
    userId,
    credential: registrationInfo.credential,
    aaguid: registrationInfo.aaguid,
    createdAt: clock.now(),
  });
  if (!isInserted) throw new ApiError('passkey_rejected', 'credential.id is already registered');
}
