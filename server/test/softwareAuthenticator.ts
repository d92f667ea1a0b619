import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { Assertion, Registration } from '../src/features/passkeys/schemas.ts';
import type { TestUser } from './fixtures/users.ts';
import type { TestServer } from './testServer.ts';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredentialData: 0x40 };
const ICLOUD_KEYCHAIN_AAGUID = Buffer.from('fbfc3007154e4ecc8c0b6e020557d7bd', 'hex');

interface CeremonyOverrides {
  origin?: string;
  rpId?: string;
  isUserVerified?: boolean;
  signCount?: number;
}

/** A WebAuthn authenticator that holds one ES256 credential. */
export class SoftwareAuthenticator {
  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(
    private readonly origin: string,
    readonly credentialId = randomBytes(16),
  ) {}

  createRegistration(challenge: string, overrides: CeremonyOverrides = {}): Registration {
    const authenticatorData = Buffer.concat([
      this.buildAuthenticatorData(FLAGS.attestedCredentialData, overrides),
      ICLOUD_KEYCHAIN_AAGUID,
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestationObject = isoCBOR.encode(
      new Map<string, string | Uint8Array | Map<string, string>>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authenticatorData)],
      ]),
    );
    const clientData = this.buildClientData('webauthn.create', challenge, overrides);
    const response = {
      clientDataJSON: clientData.toString('base64url'),
      attestationObject: Buffer.from(attestationObject).toString('base64url'),
    };
    return { challenge, credential: { id: this.credentialId.toString('base64url'), response } };
  }

  createAssertion(challenge: string, overrides: CeremonyOverrides = {}): Assertion {
    const authenticatorData = this.buildAuthenticatorData(0, overrides);
    const clientData = this.buildClientData('webauthn.get', challenge, overrides);
    const signedData = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
    const response = {
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', signedData, this.keyPair.privateKey).toString('base64url'),
    };
    return { challenge, credential: { id: this.credentialId.toString('base64url'), response } };
  }

  private buildClientData(type: string, challenge: string, overrides: CeremonyOverrides): Buffer {
    const { origin = this.origin } = overrides;
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  private buildAuthenticatorData(extraFlags: number, overrides: CeremonyOverrides): Buffer {
    const {
      rpId = new URL(this.origin).hostname,
      isUserVerified = true,
      signCount = 0,
    } = overrides;
    const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    const counter = Buffer.alloc(4);
    counter.writeUInt32BE(signCount);
    return Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.from([flags]), counter]);
  }

  /** Returns the COSE key, whose labels are: 1 key type, 3 algorithm, -1 curve, -2 x and -3 y. */
  private encodePublicKey(): Uint8Array {
    const { x = '', y = '' } = this.keyPair.publicKey.export({ format: 'jwk' });
    return isoCBOR.encode(
      new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, new Uint8Array(Buffer.from(x, 'base64url'))],
        [-3, new Uint8Array(Buffer.from(y, 'base64url'))],
      ]),
    );
  }
}

/** Registers a passkey for `user` through the API and returns the authenticator that holds it. */
export async function registerPasskey(
  server: TestServer,
  user: TestUser,
): Promise<SoftwareAuthenticator> {
  const authenticator = new SoftwareAuthenticator(server.config.PASSKEY_ORIGIN);
  const { challenge } = (await user.api.post('/auth/passkey/register/options')).body;
  const registration = authenticator.createRegistration(challenge);
  const { status, body } = await user.api.post('/auth/passkey/register/verify', registration);
  if (status !== 204) throw new Error(`Passkey registration failed: ${body.message}`);
  return authenticator;
}

export async function signInWithPasskey(
  server: TestServer,
  authenticator: SoftwareAuthenticator,
  overrides?: CeremonyOverrides,
) {
  const { challenge } = (await server.api.post('/auth/passkey/assert/options')).body;
  const assertion = authenticator.createAssertion(challenge, overrides);
  return server.api.post('/auth/passkey/assert/verify', assertion);
}
