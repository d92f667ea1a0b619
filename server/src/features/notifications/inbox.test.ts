import { expect } from 'vitest';
import { createFair } from '../../../test/fixtures/fairs.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import { announceFair } from './fairNotices.ts';

async function announceNewFair(server) {
  server.clock.advanceSeconds(1);
  const fair = await createFair(server);
  await announceFair(server, fair.id);
  return fair;
}

test('lists a notification whose push category is switched off', async ({ server }) => {
  const seeker = await createSeeker(server);
  await seeker.api.patch('/me/notification-preferences', { announcements: false });
  const fair = await announceNewFair(server);

  expect((await seeker.api.get('/me/notifications')).body.items).toMatchObject([
    { kind: 'fair_announced', fair: { id: fair.id }, isUnread: true },
  ]);
});

test('leaves a notification unread that is newer than lastId', async ({ server }) => {
  const seeker = await createSeeker(server);
  await announceNewFair(server);
  const [seenNotification] = (await seeker.api.get('/me/notifications')).body.items;
  await announceNewFair(server);

  await seeker.api.post('/me/notifications/read', { lastId: seenNotification.id });

  const { items } = (await seeker.api.get('/me/notifications')).body;
  expect(items.map(({ isUnread }) => isUnread)).toEqual([true, false]);
});

test('returns the oldest notification on the second page', async ({ server }) => {
  const seeker = await createSeeker(server);
  const oldestFair = await announceNewFair(server);
  for (let index = 0; index < 30; index++) await announceNewFair(server);

  const { nextCursor } = (await seeker.api.get('/me/notifications')).body;

  expect((await seeker.api.get(`/me/notifications?cursor=${nextCursor}`)).body).toMatchObject({
    items: [{ fair: { id: oldestFair.id } }],
    nextCursor: null,
  });
});
