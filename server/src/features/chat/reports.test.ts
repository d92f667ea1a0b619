import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createInterviewChat, createMessage } from '../../../test/fixtures/conversations.ts';
import { test } from '../../../test/test.ts';
import { listChatReports, resolveChatReport } from './reports.ts';

test.for(['seeker', 'recruiter'] as const)(
  'lists a report from the %s for the organizer',
  async (role, { server }) => {
    const chat = await createInterviewChat(server);

    await chat[role].api.post(`/conversations/${chat.conversationId}/reports`, { reason: 'Spam' });

    expect(await listChatReports(server.pool)).toMatchObject([
      { reporterRole: role, reporterEmail: chat[role].email, reason: 'Spam' },
    ]);
  },
);

test('shows the organizer only messages sent before the report', async ({ server }) => {
  const { seeker, recruiter, conversationId } = await createInterviewChat(server);
  await createMessage(server, recruiter, conversationId, 'Before');
  await seeker.api.post(`/conversations/${conversationId}/reports`, {});
  server.clock.advanceSeconds(1);
  await createMessage(server, recruiter, conversationId, 'After');

  expect(await listChatReports(server.pool)).toMatchObject([{ messages: [{ body: 'Before' }] }]);
});

test('removes a resolved report from the list', async ({ server }) => {
  const { seeker, conversationId } = await createInterviewChat(server);
  await seeker.api.post(`/conversations/${conversationId}/reports`, {});
  const [report] = await listChatReports(server.pool);

  await resolveChatReport(server, String(report?.id));

  expect(await listChatReports(server.pool)).toEqual([]);
});

test('refuses to resolve an unknown report', async ({ server }) => {
  await expect(resolveChatReport(server, randomUUID())).rejects.toThrow('does not exist');
});

test('refuses the eleventh report of an hour', async ({ server }) => {
  const { seeker, conversationId } = await createInterviewChat(server);
  const sendReport = () => seeker.api.post(`/conversations/${conversationId}/reports`, {});
  await Promise.all(Array.from({ length: 10 }, sendReport));

  expect((await sendReport()).body.code).toBe('rate_limited');
});
