import { describe, expect } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import {
  createExhibitor,
  createInterestChat,
  createInterviewChat,
  createMessage,
  openConversation,
} from '../../../test/fixtures/conversations.ts';
import { createFair } from '../../../test/fixtures/fairs.ts';
import { createRecruiter, createSeeker } from '../../../test/fixtures/users.ts';
import { openSocket } from '../../../test/socketClient.ts';
import { test } from '../../../test/test.ts';
import { runTransaction } from '../../db/query.ts';
import { unlockConversation } from './conversations.ts';

function getIds({ items }: { items: { id: string }[] }): string[] {
  return items.map(({ id }) => id);
}

describe('"Want to hear more"', () => {
  test('lists the conversation for the seeker at once', async ({ server }) => {
    const { seeker, company } = await createInterestChat(server);

    const { body } = await seeker.api.get('/conversations');

    expect(body.items).toMatchObject([
      { companyName: company.name, origin: 'interest', lastMessage: null, interviews: [] },
    ]);
  });

  test('hides the conversation from the company until it has a message', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterestChat(server);
    expect((await recruiter.api.get('/conversations')).body.items).toEqual([]);
    expect((await recruiter.api.get(`/conversations/${conversationId}`)).status).toBe(404);

    await createMessage(server, seeker, conversationId);

    expect(getIds((await recruiter.api.get('/conversations')).body)).toEqual([conversationId]);
  });

  test('creates one conversation for simultaneous requests', async ({ server }) => {
    const { company } = await createExhibitor(server);
    const seeker = await createSeeker(server);

    const ids = await Promise.all([1, 2, 3, 4].map(() => openConversation(seeker, company)));

    expect(ids).toEqual(Array(4).fill(getIds((await seeker.api.get('/conversations')).body)[0]));
  });

  test('earns no points and creates no interview', async ({ server }) => {
    await createInterestChat(server);

    const { rows } = await server.pool.query(
      'SELECT user_id FROM point_entries UNION ALL SELECT user_id FROM interviews',
    );

    expect(rows).toEqual([]);
  });

  test('answers 404 before the publishing window opens', async ({ server }) => {
    const { company } = await createExhibitor(server, 20);
    const seeker = await createSeeker(server);

    const response = await seeker.api.post('/conversations', { companyId: company.id });

    expect(response.status).toBe(404);
  });

  test('answers 404 for an unpublished exhibit', async ({ server }) => {
    const company = await createCompany(server);
    await createExhibit(server, company, await createFair(server), { publishedAt: null });
    const seeker = await createSeeker(server);

    const response = await seeker.api.post('/conversations', { companyId: company.id });

    expect(response.status).toBe(404);
  });

  test('still opens an existing conversation after the exhibit is withdrawn', async ({
    server,
  }) => {
    const { seeker, company, conversationId } = await createInterestChat(server);
    await server.pool.query('UPDATE exhibits SET is_withdrawn = true');

    expect(await openConversation(seeker, company)).toBe(conversationId);
  });

  test('keeps a conversation working after the exhibit is withdrawn', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterestChat(server);
    await server.pool.query('UPDATE exhibits SET is_withdrawn = true');

    await createMessage(server, seeker, conversationId);

    expect(getIds((await recruiter.api.get('/conversations')).body)).toEqual([conversationId]);
  });

  test('is refused for a recruiter', async ({ server }) => {
    const { recruiter, company } = await createExhibitor(server);

    const response = await recruiter.api.post('/conversations', { companyId: company.id });

    expect(response.status).toBe(403);
  });
});

describe('the list', () => {
  test('shows the last message and counts only the other side as unread', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    await createMessage(server, seeker, conversationId, 'Thank you');
    await createMessage(server, recruiter, conversationId, 'You are welcome');
    await createMessage(server, recruiter, conversationId, 'Shall we meet?');

    const { body } = await seeker.api.get('/conversations');

    expect(body.items).toMatchObject([
      { unreadCount: 2, lastMessage: { preview: 'Shall we meet?', senderRole: 'recruiter' } },
    ]);
  });

  test('puts the latest activity first', async ({ server }) => {
    const { seeker, conversationId } = await createInterestChat(server);
    server.clock.advanceSeconds(60);
    const laterId = await openConversation(seeker, (await createExhibitor(server)).company);
    server.clock.advanceSeconds(60);

    await createMessage(server, seeker, conversationId);

    expect(getIds((await seeker.api.get('/conversations')).body)).toEqual([
      conversationId,
      laterId,
    ]);
  });

  test('pages through conversations with equal times once each', async ({ server }) => {
    const { company, recruiter } = await createExhibitor(server);
    for (let index = 0; index < 35; index++) {
      const seeker = await createSeeker(server);
      await createMessage(server, seeker, await openConversation(seeker, company));
    }

    const firstPage = (await recruiter.api.get('/conversations')).body;
    const lastPage = (await recruiter.api.get(`/conversations?cursor=${firstPage.nextCursor}`))
      .body;

    expect(new Set([...getIds(firstPage), ...getIds(lastPage)]).size).toBe(35);
    expect(lastPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
  });

  test('filters for open conversations in which the seeker wrote last', async ({ server }) => {
    const { company, recruiter } = await createExhibitor(server);
    async function createQuestion() {
      const seeker = await createSeeker(server);
      const conversationId = await openConversation(seeker, company);
      await createMessage(server, seeker, conversationId);
      return { seeker, conversationId };
    }
    const waiting = await createQuestion();
    const answered = await createQuestion();
    const blocked = await createQuestion();
    await createMessage(server, recruiter, answered.conversationId);
    await blocked.seeker.api.put(`/conversations/${blocked.conversationId}/block`);

    const { body } = await recruiter.api.get('/conversations?filter=needs_reply');

    expect(getIds(body)).toEqual([waiting.conversationId]);
  });

  test('totals unread messages and conversations that need a reply', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterestChat(server);
    await createMessage(server, seeker, conversationId);
    await createMessage(server, seeker, conversationId);

    const { body } = await recruiter.api.get('/me/conversation-counts');

    expect(body).toEqual({ unreadCount: 2, needsReplyCount: 1 });
  });

  test("shows an interview's conversation to every recruiter of the company", async ({
    server,
  }) => {
    const { company, seeker, exhibit } = await createInterviewChat(server);
    const colleague = await createRecruiter(server, company);

    const { body } = await colleague.api.get('/conversations');

    expect(body.items).toMatchObject([
      { seekerName: seeker.profile.name, interviews: [{ boothNo: exhibit.boothNo }] },
    ]);
  });
});

describe('blocking', () => {
  test.for(['seeker', 'recruiter'] as const)(
    'refuses messages from the %s',
    async (role, { server }) => {
      const chat = await createInterviewChat(server);
      const client = await openSocket(server, chat[role]);

      await chat.seeker.api.put(`/conversations/${chat.conversationId}/block`);

      expect(await client.sendMessage(chat.conversationId, 'Hello')).toMatchObject({
        type: 'message.refused',
        code: 'conversation_locked',
      });
    },
  );

  test('tells the company that the conversation changed', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    const client = await openSocket(server, recruiter);

    await seeker.api.put(`/conversations/${conversationId}/block`);

    expect(await client.waitForEvent('conversation.changed')).toMatchObject({ conversationId });
  });

  test('shows the conversation to the company as locked', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);

    await seeker.api.put(`/conversations/${conversationId}/block`);

    expect((await recruiter.api.get(`/conversations/${conversationId}`)).body.isLocked).toBe(true);
  });

  test('lists the company as blocked', async ({ server }) => {
    const { seeker, company, conversationId } = await createInterestChat(server);

    await seeker.api.put(`/conversations/${conversationId}/block`);

    expect((await seeker.api.get('/me/blocked-companies')).body.items).toEqual([
      { conversationId, companyName: company.name, blockedAt: server.clock.now().toISOString() },
    ]);
  });

  test('accepts messages again after an unblock', async ({ server }) => {
    const { seeker, recruiter, conversationId } = await createInterviewChat(server);
    await seeker.api.put(`/conversations/${conversationId}/block`);

    await seeker.api.delete(`/conversations/${conversationId}/block`);

    expect(await createMessage(server, recruiter, conversationId)).toMatchObject({ sequence: 1 });
  });

  test('ends when an interview unlocks the same conversation', async ({ server }) => {
    const { seeker, company, conversationId } = await createInterestChat(server);
    await seeker.api.put(`/conversations/${conversationId}/block`);
    const values = { userId: seeker.id, companyId: company.id, now: server.clock.now() };

    await runTransaction(server.pool, (transaction) => unlockConversation(transaction, values));

    expect((await seeker.api.get('/conversations')).body.items).toMatchObject([
      { id: conversationId, origin: 'interview', isLocked: false },
    ]);
  });
});
