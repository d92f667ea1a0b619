import { describe, expect, vi } from 'vitest';
import {
  createExhibitor,
  createInterestChat,
  createInterviewChat,
  createMessage,
  openConversation,
} from '../../../test/fixtures/conversations.ts';
import { createCheckedInReservation } from '../../../test/fixtures/fairs.ts';
import { createInterview } from '../../../test/fixtures/interviews.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { openSocket } from '../../../test/socketClient.ts';
import { test } from '../../../test/test.ts';
import { generateShortCode } from '../../tokens/shortCode.ts';

vi.mock('../../tokens/shortCode.ts', { spy: true });

describe('an interest-only conversation', () => {
  test("gives the company nothing with the seeker's name, address or id", async ({ server }) => {
    const { seeker, recruiter, company } = await createInterestChat(server, 0);
    const client = await openSocket(server, recruiter);
    const conversationId = await openConversation(seeker, company);
    const path = `/conversations/${conversationId}`;
    await createMessage(server, seeker, conversationId);
    await client.sendMessage(conversationId, 'Welcome');
    await seeker.api.post(`${path}/read`, { sequence: 2 });
    await seeker.api.put(`${path}/block`);
    await client.waitForEvent('conversation.changed');
    await server.runJobs();

    const received = JSON.stringify([
      client.events,
      server.pushSender.sent.filter(({ userId }) => userId === recruiter.id),
      await recruiter.api.get('/conversations'),
      await recruiter.api.get(path),
      await recruiter.api.get(`${path}/messages`),
    ]);

    expect(received).toContain('Hello');
    for (const secret of [seeker.profile.name, seeker.profile.nameKana, seeker.email, seeker.id]) {
      expect(received).not.toContain(secret);
    }
  });

  test('shows the alias although another company has the profile', async ({ server }) => {
    const { seeker } = await createInterviewChat(server);
    const { company, recruiter } = await createExhibitor(server);
    const conversationId = await openConversation(seeker, company);

    const { senderName } = await createMessage(server, seeker, conversationId);

    const { body } = await recruiter.api.get(`/conversations/${conversationId}`);
    expect(body).toMatchObject({ alias: senderName, seekerName: null, interviews: [] });
  });

  test('has another alias at each company', async ({ server }) => {
    const { seeker } = await createInterestChat(server);
    await openConversation(seeker, (await createExhibitor(server)).company);

    const [first, second] = (await seeker.api.get('/conversations')).body.items;

    expect(first.alias).not.toBe(second.alias);
  });

  test('gets another alias when the first is taken at the company', async ({ server }) => {
    const { seeker, company, conversationId } = await createInterestChat(server);
    const { alias } = (await seeker.api.get(`/conversations/${conversationId}`)).body;
    const otherSeeker = await createSeeker(server);
    vi.mocked(generateShortCode).mockReturnValueOnce(alias).mockReturnValueOnce('BBB-BBB');

    const { body } = await otherSeeker.api.post('/conversations', { companyId: company.id });

    expect(body.alias).toBe('BBB-BBB');
  });

  test('sends the company no event before the first message', async ({ server }) => {
    const { company, recruiter } = await createExhibitor(server);
    const seeker = await createSeeker(server);
    const client = await openSocket(server, recruiter);
    const conversationId = await openConversation(seeker, company);
    await seeker.api.put(`/conversations/${conversationId}/block`);
    await seeker.api.delete(`/conversations/${conversationId}/block`);

    await createMessage(server, seeker, conversationId);
    await client.waitForEvent('message.new');

    expect(client.events).toHaveLength(1);
  });

  test("shows the snapshot's name on earlier messages after an interview", async ({ server }) => {
    const { seeker, recruiter, fair, exhibit, conversationId } = await createInterestChat(
      server,
      0,
    );
    await createMessage(server, seeker, conversationId);
    await createCheckedInReservation(server, seeker, fair);
    await createInterview(server, seeker, exhibit);
    await seeker.api.put('/me/profile', { ...seeker.profile, name: 'Haruka Ito' });

    const { body } = await recruiter.api.get(`/conversations/${conversationId}/messages`);

    expect(body.items).toMatchObject([{ senderName: seeker.profile.name }]);
  });
});

test("gives the seeker no response or event with a recruiter's id", async ({ server }) => {
  const { seeker, recruiter, conversationId } = await createInterviewChat(server);
  const client = await openSocket(server, seeker);

  await createMessage(server, recruiter, conversationId);

  const received = JSON.stringify([
    await client.waitForEvent('message.new'),
    await seeker.api.get('/conversations'),
    await seeker.api.get(`/conversations/${conversationId}/messages`),
  ]);
  expect(received).toContain('Hello');
  expect(received).not.toContain(recruiter.id);
});

test("gives the company nothing with the reservation's question", async ({ server }) => {
  const { recruiter, fair, exhibit } = await createExhibitor(server, 0);
  const seeker = await createSeeker(server);
  await createCheckedInReservation(server, seeker, fair, { note: 'Is there a cloakroom?' });
  const interview = await createInterview(server, seeker, exhibit);
  const paths = [
    '/fairs',
    '/me/exhibits',
    `/fairs/${fair.id}/candidates`,
    `/candidates/${interview.id}`,
    `/conversations/${interview.conversationId}`,
  ];

  const responses = await Promise.all(paths.map(recruiter.api.get));

  expect(responses.map(({ status }) => status)).toEqual(paths.map(() => 200));
  expect(JSON.stringify(responses)).not.toContain('cloakroom');
});

describe("someone else's conversation", () => {
  test.for([
    ['GET', '', undefined],
    ['GET', '/messages', undefined],
    ['POST', '/read', { sequence: 1 }],
    ['POST', '/reports', {}],
  ] as const)('answers %s "%s" with 404', async ([method, suffix, body], { server }) => {
    const { conversationId } = await createInterviewChat(server);
    const { seeker, recruiter } = await createInterviewChat(server);
    const path = `/conversations/${conversationId}${suffix}`;

    expect((await seeker.api.sendRequest(method, path, body)).status).toBe(404);
    expect((await recruiter.api.sendRequest(method, path, body)).status).toBe(404);
  });

  test('cannot be blocked', async ({ server }) => {
    const { conversationId } = await createInterviewChat(server);
    const otherSeeker = await createSeeker(server);

    expect((await otherSeeker.api.put(`/conversations/${conversationId}/block`)).status).toBe(404);
  });

  test.for(['seeker', 'recruiter'] as const)(
    'takes no message from a %s',
    async (role, { server }) => {
      const { conversationId } = await createInterviewChat(server);
      const client = await openSocket(server, (await createInterviewChat(server))[role]);

      expect((await client.sendMessage(conversationId, 'Hello')).code).toBe('not_found');
    },
  );

  test("is in no other company's list or counts", async ({ server }) => {
    const { seeker, conversationId } = await createInterviewChat(server);
    const { recruiter } = await createExhibitor(server);

    await createMessage(server, seeker, conversationId);

    expect((await recruiter.api.get('/conversations')).body.items).toEqual([]);
    expect((await recruiter.api.get('/me/conversation-counts')).body.unreadCount).toBe(0);
  });
});

describe("a deleted seeker's conversation", () => {
  test('keeps the text and loses the name', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    await createMessage(server, seeker, conversationId);

    await seeker.api.delete('/me');

    const path = `/conversations/${conversationId}`;
    expect((await recruiter.api.get(path)).body.seekerName).toBeNull();
    expect((await recruiter.api.get(`${path}/messages`)).body.items).toMatchObject([
      { body: 'Hello', senderRole: 'seeker', senderName: null },
    ]);
  });

  test('is locked', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    const client = await openSocket(server, recruiter);

    await seeker.api.delete('/me');

    expect((await client.sendMessage(conversationId, 'Hello')).code).toBe('conversation_locked');
  });
});
