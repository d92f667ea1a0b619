import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import { createFair, createReservation } from '../../../test/fixtures/fairs.ts';
import { createRecruiter, createSeeker, createStaff } from '../../../test/fixtures/users.ts';
import { openSocket } from '../../../test/socketClient.ts';
import { test } from '../../../test/test.ts';
import { TODAY } from '../../../test/testClock.ts';
import { changeFairStatus } from '../fairs/lifecycle.ts';
import { enqueueFairAnnouncement } from './fairNotices.ts';
import { PUSH_TEXTS } from './pushTexts.ts';
import { sendScheduledNotifications } from './scheduledNotifications.ts';

const JOB_WORDS = /job|career|compan|転職|求人|採用|企業/i;

async function reserveFair(server, seeker, date = TODAY) {
  const fair = await createFair(server, { date });
  await createReservation(server, seeker, fair);
  return fair;
}

async function announceFair(server) {
  await enqueueFairAnnouncement(server.pool, (await createFair(server)).id);
}

async function cancelFair(server, seeker) {
  await changeFairStatus(server, (await reserveFair(server, seeker)).id, 'cancelled');
}

async function publishExhibit(server, seeker) {
  const fair = await reserveFair(server, seeker, '2027-01-30');
  server.clock.setJapanTime(TODAY, '12:00');
  await createExhibit(server, await createCompany(server), fair, {
    publishedAt: server.clock.now(),
  });
  await sendScheduledNotifications(server);
}

async function sendReminder(server, seeker) {
  await reserveFair(server, seeker, '2027-01-24');
  server.clock.setJapanTime(TODAY, '18:00');
  await sendScheduledNotifications(server);
}

async function sendRecruiterReply(server, seeker) {
  const company = await createCompany(server);
  await createExhibit(server, company, await createFair(server));
  const { body } = await seeker.api.post('/conversations', { companyId: company.id });
  await (await openSocket(server, seeker)).sendMessage(body.id, 'Hello');
  const seekerSocket = await openSocket(server, seeker);
  const recruiterSocket = await openSocket(server, await createRecruiter(server, company));
  await recruiterSocket.sendMessage(body.id, 'Thank you');
  await seekerSocket.waitForEvent('message.new');
}

async function checkIn(server, seeker) {
  const fair = await reserveFair(server, seeker);
  const { token } = (await seeker.api.get(`/fairs/${fair.id}/check-in-token`)).body;
  const staff = await createStaff(server);
  await staff.api.post(`/fairs/${fair.id}/check-ins`, { token, scanId: randomUUID() });
}

async function listPushes(server, user) {
  await server.runJobs();
  return server.pushSender.sent.filter(({ userId }) => userId === user.id);
}

describe.for([
  { category: 'announcements', runTrigger: announceFair },
  { category: 'announcements', runTrigger: cancelFair },
  { category: 'publishing', runTrigger: publishExhibit },
  { category: 'reminders', runTrigger: sendReminder },
  { category: 'messages', runTrigger: sendRecruiterReply },
  { category: 'points', runTrigger: checkIn },
])('$runTrigger.name', ({ category, runTrigger }) => {
  test(`sends one push with the ${category} switch on`, async ({ server }) => {
    const seeker = await createSeeker(server);

    await runTrigger(server, seeker);

    expect(await listPushes(server, seeker)).toMatchObject([{ category }]);
  });

  test(`sends no push with the ${category} switch off`, async ({ server }) => {
    const seeker = await createSeeker(server);
    await seeker.api.patch('/me/notification-preferences', { [category]: false });

    await runTrigger(server, seeker);

    expect(await listPushes(server, seeker)).toEqual([]);
  });
});

test("writes a push in the user's language", async ({ server }) => {
  const seeker = await createSeeker(server);
  await seeker.api.put('/me/language', { language: 'ja' });

  await checkIn(server, seeker);

  const [push] = await listPushes(server, seeker);
  expect(push.payload).toMatchObject(PUSH_TEXTS.points_changed.ja);
});

test('mentions neither jobs nor companies in any push text', () => {
  expect(JSON.stringify(PUSH_TEXTS)).not.toMatch(JOB_WORDS);
});

test('continues with the next recipient when the sender fails', async ({ server }) => {
  await createSeeker(server);
  await createSeeker(server);
  vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('Transport failed'));

  await announceFair(server);
  await server.runJobs();

  expect(server.pushSender.sent).toHaveLength(1);
});

test('mails a cancellation even with announcements switched off', async ({ server }) => {
  const seeker = await createSeeker(server);
  await seeker.api.patch('/me/notification-preferences', { announcements: false });

  await cancelFair(server, seeker);
  await server.runJobs();

  expect(server.mailbox.listMails(seeker.email)).toMatchObject([
    { text: expect.stringContaining('January 23, 2027 at Sakae Event Hall') },
  ]);
});

test.for(['en', 'ja'])(
  'mentions neither jobs nor companies in a mail subject in %s',
  async (language, { server }) => {
    const seeker = await createSeeker(server, {}, { language });
    await server.api.post('/auth/code/request', { email: seeker.email, language });
    await cancelFair(server, seeker);
    await server.runJobs();

    const subjects = server.mailbox.listMails(seeker.email).map(({ subject }) => subject);

    expect(subjects).toEqual(Array(2).fill(expect.not.stringMatching(JOB_WORDS)));
  },
);
