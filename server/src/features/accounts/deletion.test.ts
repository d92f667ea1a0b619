import { expect } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import {
  createInterestChat,
  createInterviewChat,
  createMessage,
} from '../../../test/fixtures/conversations.ts';
import { createFair, createReservation } from '../../../test/fixtures/fairs.ts';
import {
  createExitScenario,
  createPendingRedemption,
  exitFair,
} from '../../../test/fixtures/gifts.ts';
import { createSeeker, createStaff } from '../../../test/fixtures/users.ts';
import { sendDuringUpdate, waitForBlockedStatements } from '../../../test/locks.ts';
import { openSocket } from '../../../test/socketClient.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { findOrCreateAccount } from '../auth/queries.ts';
import { findProfile, upsertProfile } from '../profiles/queries.ts';

async function selectRows({ pool }: TestServer, sql: string) {
  return (await pool.query(sql)).rows;
}

test('ends the session', async ({ server }) => {
  const seeker = await createSeeker(server);

  await seeker.api.delete('/me');

  expect((await seeker.api.get('/me')).status).toBe(401);
});

test("closes the seeker's open sockets", async ({ server }) => {
  const seeker = await createSeeker(server);
  const client = await openSocket(server, seeker);

  await seeker.api.delete('/me');
  await client.closeCode;

  expect(client.socket.readyState).toBe(client.socket.CLOSED);
});

test('refuses to delete a staff account', async ({ server }) => {
  const staff = await createStaff(server);

  expect((await staff.api.delete('/me')).status).toBe(403);
});

test('frees the address for a new account', async ({ server }) => {
  const seeker = await createSeeker(server);
  await seeker.api.delete('/me');

  const account = await findOrCreateAccount(server.pool, seeker.email, server.clock.now());

  expect(account.id).not.toBe(seeker.id);
});

test('cancels the reservations of today and later', async ({ server }) => {
  const seeker = await createSeeker(server);
  for (const date of ['2027-01-22', '2027-01-23', '2027-02-06']) {
    await createReservation(server, seeker, await createFair(server, { date }));
  }

  await seeker.api.delete('/me');

  expect(
    await selectRows(
      server,
      'SELECT reservations.status FROM reservations JOIN fairs ON fairs.id = fair_id ORDER BY date',
    ),
  ).toEqual([{ status: 'reserved' }, { status: 'cancelled' }, { status: 'cancelled' }]);
});

test('voids the points and keeps the ledger', async ({ server }) => {
  const { seeker } = await createInterviewChat(server);

  await seeker.api.delete('/me');

  expect(await selectRows(server, 'SELECT reason, amount FROM point_entries ORDER BY id')).toEqual([
    { reason: 'reserved_attendance', amount: 300 },
    { reason: 'interview', amount: 100 },
    { reason: 'void', amount: -400 },
  ]);
});

test("keeps the text of the seeker's messages and removes their sender", async ({ server }) => {
  const { seeker, recruiter, conversationId } = await createInterviewChat(server);
  await createMessage(server, seeker, conversationId, 'Hello');
  await createMessage(server, recruiter, conversationId, 'Welcome');

  await seeker.api.delete('/me');

  expect(
    await selectRows(server, 'SELECT body, sender_id FROM messages ORDER BY sequence'),
  ).toEqual([
    { body: 'Hello', sender_id: null },
    { body: 'Welcome', sender_id: recruiter.id },
  ]);
});

test("leaves the seeker's name in none of the company's responses", async ({ server }) => {
  const { seeker, recruiter, fair, conversationId } = await createInterviewChat(server);
  await createMessage(server, seeker, conversationId);
  const paths = [
    '/conversations',
    `/conversations/${conversationId}/messages`,
    `/fairs/${fair.id}/candidates`,
  ];

  await seeker.api.delete('/me');

  const responses = await Promise.all(paths.map(recruiter.api.get));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(JSON.stringify(responses)).not.toContain(seeker.profile.name);
});

test('tells the company that its conversation and candidates changed', async ({ server }) => {
  const { seeker, company, fair, conversationId } = await createInterviewChat(server);
  const audiences = [`company:${company.id}`];

  const events = await recordEvents(server, () => seeker.api.delete('/me'));

  expect(events).toEqual(
    expect.arrayContaining([
      { audiences, event: { type: 'conversation.changed', conversationId } },
      { audiences, event: { type: 'candidates.changed', fairId: fair.id } },
    ]),
  );
});

const UNCOMMITTED_DELETION = `UPDATE users SET email = NULL, deleted_at = created_at
  WHERE role = 'seeker'`;

test.for(
  Object.entries({
    profile: ({ seeker }) => seeker.api.put('/me/profile', seeker.profile),
    reservation: ({ seeker, fair }) => seeker.api.put(`/fairs/${fair.id}/reservation`, {}),
    'saved company': ({ seeker, company }) =>
      seeker.api.put(`/me/saved-companies/${company.id}`, {}),
    'chat report': ({ seeker, conversationId }) =>
      seeker.api.post(`/conversations/${conversationId}/reports`, { reason: 'Spam' }),
    'push token': ({ seeker }) =>
      seeker.api.put('/me/push-token', { pushToken: 'token', platform: 'ios' }),
  }),
)('answers 401 to a %s that is saved during the deletion', async ([, sendRequest], { server }) => {
  const chat = await createInterestChat(server);

  const response = await sendDuringUpdate(server, UNCOMMITTED_DELETION, () => sendRequest(chat));

  expect(response.status).toBe(401);
});

test('answers 401 to a reservation that is reactivated during the deletion', async ({ server }) => {
  const seeker = await createSeeker(server);
  const fair = await createFair(server);
  await createReservation(server, seeker, fair, { status: 'cancelled' });

  const response = await sendDuringUpdate(
    server,
    `SELECT FROM reservations FOR UPDATE; ${UNCOMMITTED_DELETION}`,
    () => seeker.api.put(`/fairs/${fair.id}/reservation`, { note: 'Is there a cloakroom?' }),
  );

  expect(response.status).toBe(401);
});

test('refuses a message that is sent during the deletion', async ({ server }) => {
  const { seeker, conversationId } = await createInterestChat(server);
  const client = await openSocket(server, seeker);

  const answer = await sendDuringUpdate(server, UNCOMMITTED_DELETION, () =>
    client.sendMessage(conversationId, 'Hello'),
  );

  expect(answer).toMatchObject({ type: 'message.refused', code: 'unauthenticated' });
});

test('removes a profile whose first save commits during the deletion', async ({ server }) => {
  const { id, profile, api } = await createSeeker(server);
  await server.pool.query('DELETE FROM profiles');
  const transaction = await server.pool.connect();
  await transaction.query('BEGIN');
  await upsertProfile(transaction, id, profile, server.clock.now());

  const deletion = api.delete('/me');
  await waitForBlockedStatements(server, 1);
  await transaction.query('COMMIT');
  transaction.release();
  await deletion;

  expect(await findProfile(server.pool, id)).toBeUndefined();
});

test('summarizes the points and gift codes that a deletion forfeits', async ({ server }) => {
  const scenario = await createExitScenario(server, 1100);
  await exitFair(scenario);

  const { body } = await scenario.seeker.api.get('/me/deletion-summary');

  expect(body).toEqual({ pointBalance: 100, giftCodeCount: 2, pendingGiftCount: 0 });
});

test('summarizes the pending gifts that a deletion forfeits', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  await createPendingRedemption(server, scenario);

  const { body } = await scenario.seeker.api.get('/me/deletion-summary');

  expect(body).toEqual({ pointBalance: 0, giftCodeCount: 0, pendingGiftCount: 1 });
});
