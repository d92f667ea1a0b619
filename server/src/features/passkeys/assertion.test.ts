import { expect } from 'vitest';
import { createSeeker, createStaff } from '../../../test/fixtures/users.ts';
import {
  registerPasskey,
  signInWithPasskey,
  SoftwareAuthenticator,
} from '../../../test/softwareAuthenticator.ts';
import { test } from '../../../test/test.ts';
import { createApiClient } from '../../../test/apiClient.ts';
import type { TestServer } from '../../../test/testServer.ts';

const OPTIONS_PATH = '/auth/passkey/assert/options';
const VERIFY_PATH = '/auth/passkey/assert/verify';

async function createValidAssertion(server: TestServer) {
  const authenticator = await registerPasskey(server, await createSeeker(server));
  return authenticator.createAssertion((await server.api.post(OPTIONS_PATH)).body.challenge);
}

test("starts a session of the passkey's owner without an address", async ({ server }) => {
  const seeker = await createSeeker(server);
  const authenticator = await registerPasskey(server, seeker);

  const { token } = (await signInWithPasskey(server, authenticator)).body;

  expect((await createApiClient(server.url, token).get('/me')).body.id).toBe(seeker.id);
});

test('records the time of the latest sign-in', async ({ server }) => {
  const seeker = await createSeeker(server);
  const authenticator = await registerPasskey(server, seeker);
  server.clock.advanceSeconds(60);

  await signInWithPasskey(server, authenticator);

  const [passkey] = (await seeker.api.get('/me/passkeys')).body.items;
  expect(passkey.lastUsedAt).toBe(server.clock.now().toISOString());
});

test('rejects a replayed assertion', async ({ server }) => {
  const assertion = await createValidAssertion(server);
  await server.api.post(VERIFY_PATH, assertion);

  expect((await server.api.post(VERIFY_PATH, assertion)).body.code).toBe('passkey_rejected');
});

test('rejects a replayed assertion that names a fresh challenge', async ({ server }) => {
  const assertion = await createValidAssertion(server);
  const { challenge } = (await server.api.post(OPTIONS_PATH)).body;

  const response = await server.api.post(VERIFY_PATH, { ...assertion, challenge });

  expect(response.body.code).toBe('passkey_rejected');
});

test('accepts one of several simultaneous copies of an assertion', async ({ server }) => {
  const assertion = await createValidAssertion(server);

  const responses = await Promise.all([1, 2, 3].map(() => server.api.post(VERIFY_PATH, assertion)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('rejects a challenge after 5 minutes', async ({ server }) => {
  const assertion = await createValidAssertion(server);
  server.clock.advanceSeconds(5 * 60);

  expect((await server.api.post(VERIFY_PATH, assertion)).body.code).toBe('passkey_rejected');
});

test.for([
  ['from another origin', { origin: 'https://other.example.test' }],
  ['from an unknown Android app', { origin: 'android:apk-key-hash:AAAA' }],
  ['for another relying party', { rpId: 'other.example.test' }],
  ['without user verification', { isUserVerified: false }],
] as const)('rejects an assertion %s', async ([, overrides], { server }) => {
  const authenticator = await registerPasskey(server, await createSeeker(server));

  const response = await signInWithPasskey(server, authenticator, overrides);

  expect(response.body.code).toBe('passkey_rejected');
});

test('rejects a signature by another key', async ({ server }) => {
  const { credentialId } = await registerPasskey(server, await createSeeker(server));
  const otherAuthenticator = new SoftwareAuthenticator(server.config.PASSKEY_ORIGIN, credentialId);

  expect((await signInWithPasskey(server, otherAuthenticator)).body.code).toBe('passkey_rejected');
});

test('rejects a signature counter that has not increased', async ({ server }) => {
  const authenticator = await registerPasskey(server, await createSeeker(server));
  const overrides = { signCount: 2 ** 32 - 1 };

  const firstResponse = await signInWithPasskey(server, authenticator, overrides);
  const secondResponse = await signInWithPasskey(server, authenticator, overrides);

  expect([firstResponse.status, secondResponse.status]).toEqual([200, 400]);
});

test('rejects the passkey of a deactivated account', async ({ server }) => {
  const authenticator = await registerPasskey(server, await createStaff(server));
  await server.pool.query('UPDATE users SET deactivated_at = created_at');

  expect((await signInWithPasskey(server, authenticator)).body.code).toBe('forbidden');
});

test('rejects client data that is not JSON', async ({ server }) => {
  const assertion = await createValidAssertion(server);
  assertion.credential.response.clientDataJSON = 'AAAA';

  expect((await server.api.post(VERIFY_PATH, assertion)).body.code).toBe('passkey_rejected');
});

test('limits both routes to 6,000 requests from one address', async ({ server }) => {
  const assertion = await createValidAssertion(server);
  await server.pool.query("UPDATE rate_limits SET points = 6000 WHERE key LIKE 'passkey_address%'");

  expect((await server.api.post(OPTIONS_PATH)).status).toBe(429);
  expect((await server.api.post(VERIFY_PATH, assertion)).status).toBe(429);
});
