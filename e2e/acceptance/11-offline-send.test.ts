import { createInterviewChat } from '../../server/test/fixtures/conversations.ts';
import { openChat, sendMessage } from '../support/chat.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 11: Offline send', async ({ server, openPhone }) => {
  const { seeker, recruiter, company, conversationId } = await createInterviewChat(server);
  const listMessages = async () =>
    (await recruiter.api.get(`/conversations/${conversationId}/messages`)).body.items;
  const phone = await openPhone({ user: seeker });
  await openChat(phone, company.name);

  await phone.setOffline(true);
  await sendMessage(phone, 'See you on Thursday');
  await expect(phone.getText('Not sent yet')).toBeVisible();
  expect(await listMessages()).toEqual([]);

  await phone.setOffline(false);
  await expect(phone.getText(/^Sent · /)).toBeVisible();
  await expect(phone.getText('Not sent yet')).toBeHidden();
  expect(await listMessages()).toMatchObject([{ body: 'See you on Thursday' }]);
});
