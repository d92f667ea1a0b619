import { hash } from 'node:crypto';
import { expect } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';

test('authenticates a request by its session token', async ({ server }) => {
  const seeker = await createSeeker(server);

  expect((await seeker.api.get('/me')).body.profile).toEqual(seeker.profile);
});

test('accepts a session one second before 90 days', async ({ server }) => {
  const seeker = await createSeeker(server);
  server.clock.advanceSeconds(90 * 24 * 60 * 60 - 1);

  expect((await seeker.api.get('/me')).status).toBe(200);
});

test('rejects a session after 90 days', async ({ server }) => {
  const seeker = await createSeeker(server);
  server.clock.advanceSeconds(90 * 24 * 60 * 60);

  expect((await seeker.api.get('/me')).status).toBe(401);
});

test('rejects a session after sign-out', async ({ server }) => {
  const seeker = await createSeeker(server);
  await seeker.api.delete('/auth/session');

  expect((await seeker.api.get('/me')).status).toBe(401);
});

test('publishes session.revoked on sign-out', async ({ server }) => {
  const seeker = await createSeeker(server);

  const events = await recordEvents(server, () => seeker.api.delete('/auth/session'));

  expect(events).toEqual([
    { audiences: [`user:${seeker.id}`], event: { type: 'session.revoked' } },
  ]);
});

test('keeps the session token out of the log', async ({ server }) => {
  const seeker = await createSeeker(server);
  await seeker.api.get('/me');

  expect(server.logLines.join()).toContain('"route":"/me"');
  expect(server.logLines.join()).not.toContain(seeker.token);
});

test('stores only the SHA-256 hash of a session token', async ({ server }) => {
  const { token } = await createSeeker(server);

  const { rows } = await server.pool.query('SELECT token_hash FROM sessions');

  expect(rows).toEqual([{ token_hash: hash('sha256', token, 'buffer') }]);
});
