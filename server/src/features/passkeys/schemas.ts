import { z } from '@hono/zod-openapi';

function createBase64UrlSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+$/, 'Must be base64url without padding');
}

const ChallengeSchema = createBase64UrlSchema(64);
// WebAuthn limits a credential id to 1,023 bytes.
const CredentialIdSchema = createBase64UrlSchema(1364);
const BinaryFieldSchema = createBase64UrlSchema(16_384);
const CredentialTypeSchema = z.literal('public-key');

export const CreationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: CredentialTypeSchema, alg: z.int() })),
    excludeCredentials: z.array(z.object({ type: CredentialTypeSchema, id: z.string() })),
    authenticatorSelection: z.object({
      residentKey: z.literal('required'),
      requireResidentKey: z.boolean(),
      userVerification: z.literal('required'),
    }),
    attestation: z.literal('none'),
    timeout: z.int(),
  })
  .openapi('PasskeyCreationOptions');
export type CreationOptions = z.infer<typeof CreationOptionsSchema>;

export const RequestOptionsSchema = z
  .object({
    challenge: z.string(),
    rpId: z.string(),
    userVerification: z.literal('required'),
    timeout: z.int(),
  })
  .openapi('PasskeyRequestOptions');
export type RequestOptions = z.infer<typeof RequestOptionsSchema>;

export const RegistrationSchema = z
  .object({
    challenge: ChallengeSchema,
    credential: z.object({
      id: CredentialIdSchema,
      response: z.object({
        clientDataJSON: BinaryFieldSchema,
        attestationObject: BinaryFieldSchema,
      }),
    }),
  })
  .openapi('PasskeyRegistration');
export type Registration = z.infer<typeof RegistrationSchema>;

export const AssertionSchema = z
  .object({
    challenge: ChallengeSchema,
    credential: z.object({
      id: CredentialIdSchema,
      response: z.object({
        clientDataJSON: BinaryFieldSchema,
        authenticatorData: BinaryFieldSchema,
        signature: BinaryFieldSchema,
      }),
    }),
  })
  .openapi('PasskeyAssertion');
export type Assertion = z.infer<typeof AssertionSchema>;

export const PasskeySchema = z
  .object({
    id: z.uuid(),
    providerName: z.string().nullable(),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime().nullable(),
  })
  .openapi('Passkey');
export type Passkey = z.infer<typeof PasskeySchema>;
