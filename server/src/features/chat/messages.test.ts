import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createExhibitor,
  createInterestChat,
  createInterviewChat,
  createMessage,
  createMessageHistory,
  openConversation,
} from '../../../test/fixtures/conversations.ts';
import { createRecruiter, createStaff, type TestUser } from '../../../test/fixtures/users.ts';
import { openSocket } from '../../../test/socketClient.ts';
import { test } from '../../../test/test.ts';

async function getPage(user: TestUser, conversationId: string, query = '') {
  return (await user.api.get(`/conversations/${conversationId}/messages${query}`)).body;
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_value, index) => first + index);
}

function getSequences({ items }: { items: { sequence: number }[] }): number[] {
  return items.map(({ sequence }) => sequence);
}

describe('sending', () => {
  test('acknowledges a message by its client id', async ({ server }) => {
    const { seeker, conversationId } = await createInterestChat(server);
    const client = await openSocket(server, seeker);
    const clientId = randomUUID();

    const answer = await client.sendMessage(conversationId, 'Hello', clientId);

    expect(answer).toMatchObject({
      type: 'message.ack',
      clientId,
      message: { sequence: 1, body: 'Hello', sentAt: server.clock.now().toISOString() },
    });
  });

  test("shows a recruiter's display name to the seeker", async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    const client = await openSocket(server, seeker);

    await createMessage(server, recruiter, conversationId);

    const { message } = await client.waitForEvent('message.new');
    expect(message).toMatchObject({ senderRole: 'recruiter', senderName: 'Kato, HR' });
  });

  test("keeps a recruiter's name on a message after a change to staff", async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    await createMessage(server, recruiter, conversationId);

    await server.pool.query("UPDATE users SET role = 'staff', company_id = NULL WHERE id = $1", [
      recruiter.id,
    ]);

    expect((await getPage(seeker, conversationId)).items).toMatchObject([
      { senderRole: 'recruiter', senderName: 'Kato, HR' },
    ]);
  });

  test('stores the messages of two senders with the same client id', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    const { clientId } = await createMessage(server, seeker, conversationId);
    const client = await openSocket(server, recruiter);

    const answer = await client.sendMessage(conversationId, 'Welcome', clientId);

    expect(answer.message).toMatchObject({ sequence: 2, body: 'Welcome' });
  });

  test('stores one message when a client id is sent again on a new socket', async ({ server }) => {
    const { seeker, conversationId } = await createInterestChat(server);
    const clientId = randomUUID();
    const sendOnNewSocket = async () =>
      (await openSocket(server, seeker)).sendMessage(conversationId, 'Hello', clientId);

    const answers = await Promise.all([sendOnNewSocket(), sendOnNewSocket()]);

    expect(answers[0]).toEqual(answers[1]);
    expect(getSequences(await getPage(seeker, conversationId))).toEqual([1]);
  });

  test('acknowledges a repeated send even after a block', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    const { clientId } = await createMessage(server, recruiter, conversationId);
    await seeker.api.put(`/conversations/${conversationId}/block`);
    const client = await openSocket(server, recruiter);

    expect((await client.sendMessage(conversationId, 'Hello', clientId)).type).toBe('message.ack');
  });

  test('refuses a client id that belongs to another conversation', async ({ server }) => {
    const { seeker, conversationId } = await createInterestChat(server);
    const otherId = await openConversation(seeker, (await createExhibitor(server)).company);
    const { clientId } = await createMessage(server, seeker, conversationId);
    const client = await openSocket(server, seeker);

    expect((await client.sendMessage(otherId, 'Hello', clientId)).code).toBe('conflict');
  });

  test('delivers fifty messages sent at once in their order', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterestChat(server);
    const sender = await openSocket(server, seeker);
    const receiver = await openSocket(server, recruiter);
    const bodies = createRange(1, 50).map(String);

    await Promise.all(bodies.map((body) => sender.sendMessage(conversationId, body)));

    const events = await receiver.waitForEvents('message.new', 50);
    expect(events.map(({ message }) => message.body)).toEqual(bodies);
  });

  test('numbers simultaneous messages of both sides without a gap', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);

    await Promise.all(
      createRange(1, 30).map((index) =>
        createMessage(server, index % 2 === 0 ? seeker : recruiter, conversationId),
      ),
    );

    expect(getSequences(await getPage(seeker, conversationId))).toEqual(createRange(1, 30));
  });

  test('delivers 2,000 emoji whole', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterestChat(server);
    const sender = await openSocket(server, seeker);
    const receiver = await openSocket(server, recruiter);

    await sender.sendMessage(conversationId, '😀'.repeat(2000));

    expect((await receiver.waitForEvent('message.new')).message.body).toBe('😀'.repeat(2000));
  });

  test.for([
    ['2,001 emoji', '😀'.repeat(2001)],
    ['only white space', ' \n\u3000'],
    ['NUL', 'a\0b'],
    ['a lone surrogate', 'a\ud83d'],
  ] as const)('refuses a body of %s', async ([, body], { server }) => {
    const { seeker, conversationId } = await createInterestChat(server);
    const client = await openSocket(server, seeker);

    const answer = await client.sendMessage(conversationId, body);

    expect(answer).toMatchObject({ type: 'message.refused', code: 'validation_failed' });
  });

  test('refuses a message from staff', async ({ server }) => {
    const { conversationId } = await createInterviewChat(server);
    const client = await openSocket(server, await createStaff(server));

    expect((await client.sendMessage(conversationId, 'Hello')).code).toBe('forbidden');
  });
});

describe('pushes', () => {
  test("go to each active recruiter for a seeker's message", async ({ server }) => {
    const { seeker, recruiter, company, conversationId } = await createInterestChat(server);
    const colleague = await createRecruiter(server, company);
    const leaver = await createRecruiter(server, company);
    await server.pool.query('UPDATE users SET deactivated_at = created_at WHERE id = $1', [
      leaver.id,
    ]);

    await createMessage(server, seeker, conversationId);
    await server.runJobs();

    const userIds = server.pushSender.sent.map(({ userId }) => userId);
    expect(userIds.sort()).toEqual([recruiter.id, colleague.id].sort());
  });

  test("go to the seeker once for a recruiter's repeated send", async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    const client = await openSocket(server, recruiter);

    const { clientId } = await client.sendMessage(conversationId, 'Hello');
    await client.sendMessage(conversationId, 'Hello', clientId);
    await server.runJobs();

    expect(server.pushSender.sent).toMatchObject([{ userId: seeker.id }]);
  });
});

describe('pages', () => {
  test.for([
    ['', 71, 120, true],
    ['?before=71', 21, 70, true],
    ['?before=21', 1, 20, false],
    ['?after=0', 1, 50, true],
    ['?after=100', 101, 120, false],
  ] as const)('"%s" returns %i to %i of 120', async ([query, first, last, hasMore], { server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    await createMessageHistory(server, recruiter, conversationId, 120);

    const page = await getPage(seeker, conversationId, query);

    expect([getSequences(page), page.hasMore]).toEqual([createRange(first, last), hasMore]);
  });

  test.for(['?before=2147483648', '?after=-1', '?after=x'])(
    'refuses %s',
    async (query, { server }) => {
      const { seeker, conversationId } = await createInterestChat(server);

      expect((await getPage(seeker, conversationId, query)).code).toBe('validation_failed');
    },
  );
});

describe('reading', () => {
  test("marks only the other side's messages up to the sequence", async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    for (const sender of [seeker, recruiter, seeker]) {
      await createMessage(server, sender, conversationId);
    }

    await recruiter.api.post(`/conversations/${conversationId}/read`, { sequence: 2 });

    expect(await getPage(seeker, conversationId)).toMatchObject({
      items: [{ readAt: expect.any(String) }, { readAt: null }, { readAt: null }],
      readSequence: 1,
    });
  });

  test("keeps the first recruiter's read time", async ({ server }) => {
    const { seeker, recruiter, company, conversationId } = await createInterestChat(server);
    const colleague = await createRecruiter(server, company);
    await createMessage(server, seeker, conversationId);
    const readAt = server.clock.now().toISOString();
    await recruiter.api.post(`/conversations/${conversationId}/read`, { sequence: 1 });
    server.clock.advanceSeconds(60);

    await colleague.api.post(`/conversations/${conversationId}/read`, { sequence: 1 });

    expect((await getPage(seeker, conversationId)).items).toMatchObject([{ readAt }]);
  });

  test('sends message.read with the last message that was read', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterestChat(server);
    await createMessage(server, seeker, conversationId);
    const client = await openSocket(server, seeker);

    await recruiter.api.post(`/conversations/${conversationId}/read`, { sequence: 99 });

    expect(await client.waitForEvent('message.read')).toEqual({
      type: 'message.read',
      conversationId,
      readerRole: 'recruiter',
      sequence: 1,
    });
  });
});
