import { createInterviewChat, createMessage } from '../../server/test/fixtures/conversations.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 12: Muted category', async ({ server, openPhone }) => {
  const { seeker, recruiter, conversationId } = await createInterviewChat(server);
  const phone = await openPhone({ user: seeker });
  await phone.pressButton('Account');
  await phone.pressButton('Notification settings');
  const savedResponse = phone.page.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await phone.page.getByRole('switch', { name: 'New messages' }).click();
  await savedResponse;

  await createMessage(server, recruiter, conversationId);
  await server.runJobs();

  expect(server.pushSender.sent).toEqual([]);
});

test('Acceptance check 12, opposite: one push with the switch on', async ({ server }) => {
  const { seeker, recruiter, conversationId } = await createInterviewChat(server);

  await createMessage(server, recruiter, conversationId);
  await server.runJobs();

  expect(server.pushSender.sent).toMatchObject([{ userId: seeker.id, category: 'messages' }]);
});
