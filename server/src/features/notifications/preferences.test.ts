import { expect } from 'vitest';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';

const PUSH_TOKEN = { pushToken: 'device-token', platform: 'ios' };

async function listTokenOwnerIds(server) {
  const { rows } = await server.pool.query(
    'SELECT user_id FROM notification_prefs WHERE push_token IS NOT NULL',
  );
  return rows.map((row) => row.user_id);
}

test('changes only the switches that a request names', async ({ server }) => {
  const seeker = await createSeeker(server);

  await seeker.api.patch('/me/notification-preferences', { messages: false });
  await seeker.api.patch('/me/notification-preferences', { points: false });

  expect((await seeker.api.get('/me/notification-preferences')).body).toEqual({
    announcements: true,
    publishing: true,
    reminders: true,
    messages: false,
    points: false,
  });
});

test('moves a push token to the account that registered it last', async ({ server }) => {
  const firstSeeker = await createSeeker(server);
  const secondSeeker = await createSeeker(server);

  await firstSeeker.api.put('/me/push-token', PUSH_TOKEN);
  await secondSeeker.api.put('/me/push-token', PUSH_TOKEN);

  expect(await listTokenOwnerIds(server)).toEqual([secondSeeker.id]);
});

test('unregisters the push token on sign-out', async ({ server }) => {
  const seeker = await createSeeker(server);
  await seeker.api.put('/me/push-token', PUSH_TOKEN);

  await seeker.api.delete('/auth/session');

  expect(await listTokenOwnerIds(server)).toEqual([]);
});
