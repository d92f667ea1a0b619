import { expect } from 'vitest';
import { createSeeker, type TestUser } from '../../../test/fixtures/users.ts';
import {
  registerPasskey,
  signInWithPasskey,
  SoftwareAuthenticator,
} from '../../../test/softwareAuthenticator.ts';
import { test } from '../../../test/test.ts';

const OPTIONS_PATH = '/auth/passkey/register/options';
const VERIFY_PATH = '/auth/passkey/register/verify';

async function requestChallenge(user: TestUser): Promise<string> {
  return (await user.api.post(OPTIONS_PATH)).body.challenge;
}

async function listPasskeys(user: TestUser) {
  return (await user.api.get('/me/passkeys')).body.items;
}

test("lists a registered passkey with its provider's name", async ({ server }) => {
  const seeker = await createSeeker(server);

  await registerPasskey(server, seeker);

  expect(await listPasskeys(seeker)).toEqual([
    {
      id: expect.any(String),
      providerName: 'iCloud Keychain',
      createdAt: server.clock.now().toISOString(),
      lastUsedAt: null,
    },
  ]);
});

test('asks for a discoverable credential', async ({ server }) => {
  const seeker = await createSeeker(server);

  const { body } = await seeker.api.post(OPTIONS_PATH);

  expect(body.authenticatorSelection.residentKey).toBe('required');
});

test("excludes the user's existing credentials", async ({ server }) => {
  const seeker = await createSeeker(server);
  const { credentialId } = await registerPasskey(server, seeker);

  const { body } = await seeker.api.post(OPTIONS_PATH);

  expect(body.excludeCredentials).toEqual([
    { type: 'public-key', id: credentialId.toString('base64url') },
  ]);
});

test('rejects a second registration with the same challenge', async ({ server }) => {
  const seeker = await createSeeker(server);
  const challenge = await requestChallenge(seeker);
  const createRegistration = () =>
    new SoftwareAuthenticator(server.config.PASSKEY_ORIGIN).createRegistration(challenge);
  await seeker.api.post(VERIFY_PATH, createRegistration());

  const response = await seeker.api.post(VERIFY_PATH, createRegistration());

  expect(response.body.code).toBe('passkey_rejected');
});

test("rejects a registration with another user's challenge", async ({ server }) => {
  const challenge = await requestChallenge(await createSeeker(server));
  const authenticator = new SoftwareAuthenticator(server.config.PASSKEY_ORIGIN);
  const seeker = await createSeeker(server);

  const response = await seeker.api.post(VERIFY_PATH, authenticator.createRegistration(challenge));

  expect(response.body.code).toBe('passkey_rejected');
});

test('rejects a registration from another origin', async ({ server }) => {
  const seeker = await createSeeker(server);
  const registration = new SoftwareAuthenticator(server.config.PASSKEY_ORIGIN).createRegistration(
    await requestChallenge(seeker),
    { origin: 'https://other.example.test' },
  );

  expect((await seeker.api.post(VERIFY_PATH, registration)).body.code).toBe('passkey_rejected');
});

test('rejects a credential id that another account has registered', async ({ server }) => {
  const authenticator = await registerPasskey(server, await createSeeker(server));
  const seeker = await createSeeker(server);
  const registration = authenticator.createRegistration(await requestChallenge(seeker));

  expect((await seeker.api.post(VERIFY_PATH, registration)).body.code).toBe('passkey_rejected');
});

test('refuses to start an 11th passkey', async ({ server }) => {
  const seeker = await createSeeker(server);
  await Promise.all(Array.from({ length: 10 }, () => registerPasskey(server, seeker)));

  expect((await seeker.api.post(OPTIONS_PATH)).body.code).toBe('limit_reached');
});

test('rejects a sign-in with a removed passkey', async ({ server }) => {
  const seeker = await createSeeker(server);
  const authenticator = await registerPasskey(server, seeker);
  const [passkey] = await listPasskeys(seeker);

  await seeker.api.delete(`/me/passkeys/${passkey.id}`);

  expect((await signInWithPasskey(server, authenticator)).body.code).toBe('passkey_rejected');
});

test("neither lists nor removes another user's passkey", async ({ server }) => {
  const owner = await createSeeker(server);
  await registerPasskey(server, owner);
  const [passkey] = await listPasskeys(owner);
  const seeker = await createSeeker(server);

  expect(await listPasskeys(seeker)).toEqual([]);
  expect((await seeker.api.delete(`/me/passkeys/${passkey.id}`)).status).toBe(404);
});
