import {
  createInterviewChat,
  createMessageHistory,
} from '../../server/test/fixtures/conversations.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import { getBubbles, openChat, sendMessage } from '../support/chat.ts';
import { expect, test } from '../support/test.ts';

async function listStoredBodies(server: TestServer): Promise<string[]> {
  const { rows } = await server.pool.query('SELECT body FROM messages ORDER BY sequence');
  return rows.map(({ body }) => body);
}

test('unsent messages and a draft survive a restart', async ({ server, openPhone }) => {
  const { seeker, company } = await createInterviewChat(server);
  const phone = await openPhone({ user: seeker });
  await openChat(phone, company.name);
  await phone.setOffline(true);
  for (const body of ['First', 'Second', 'Third']) await sendMessage(phone, body);
  await phone.getField('Write a message').fill('Fourth');

  await phone.restartApp('lastMessageAt');
  await openChat(phone, company.name);
  await expect(getBubbles(phone)).toContainText([/Third.*Not sent yet/, 'Second', 'First']);
  await expect(phone.getField('Write a message')).toHaveValue('Fourth');

  await phone.setOffline(false);
  await expect.poll(() => listStoredBodies(server)).toEqual(['First', 'Second', 'Third']);
});

test('a dropped acknowledgement and a restart give one message', async ({ server, openPhone }) => {
  const { seeker, company } = await createInterviewChat(server);
  let dropsServerFrames = true;
  let acknowledgementCount = 0;
  const phone = await openPhone({
    user: seeker,
    beforeLoad: ({ page }) =>
      page.routeWebSocket(/\/ws$/, (appSide) =>
        appSide.connectToServer().onMessage((frame) => {
          if (frame.includes('message.ack')) acknowledgementCount += 1;
          if (!dropsServerFrames) appSide.send(frame);
        }),
      ),
  });
  await openChat(phone, company.name);
  await sendMessage(phone, 'Hello');
  await expect.poll(() => acknowledgementCount).toBeGreaterThan(0);

  dropsServerFrames = false;
  await phone.restartApp();
  await expect.poll(() => acknowledgementCount).toBeGreaterThan(1);

  await openChat(phone, company.name);
  await expect(getBubbles(phone)).toHaveText([/^HelloSent/]);
  expect(await listStoredBodies(server)).toEqual(['Hello']);
});

test('a block closes the chat for the company until it is lifted', async ({
  server,
  openPhone,
}) => {
  const { seeker, recruiter, company } = await createInterviewChat(server);
  const recruiterPhone = await openPhone({ user: recruiter });
  await openChat(recruiterPhone, seeker.profile.name);
  const seekerPhone = await openPhone({ user: seeker });
  await openChat(seekerPhone, company.name);

  await seekerPhone.pressButton('More options');
  await seekerPhone.pressButton('Block company');
  await seekerPhone.pressButton('Block');
  await expect(
    recruiterPhone.getText('This conversation is closed to new messages.'),
  ).toBeVisible();

  await seekerPhone.pressButton('Unblock');
  await sendMessage(recruiterPhone, 'Welcome back');
  await expect(getBubbles(seekerPhone)).toContainText(['Welcome back']);
});

test('scrolling up loads older pages', async ({ server, openPhone }) => {
  const { seeker, recruiter, company, conversationId } = await createInterviewChat(server);
  await createMessageHistory(server, recruiter, conversationId, 5000);
  const phone = await openPhone({ user: seeker });
  await openChat(phone, company.name);
  await expect(getBubbles(phone).first()).toContainText('Message 5000');

  await expect(async () => {
    await phone.page.getByTestId('message-list').evaluate((list) => list.scrollBy(0, 1500));
    const oldestText = await getBubbles(phone).last().innerText();
    expect(Number(/\d+/.exec(oldestText))).toBeLessThan(4800);
  }).toPass({ intervals: [100], timeout: 90_000 });
});

test('a chat that catches up on 5,000 messages mounts few rows', async ({ server, openPhone }) => {
  const { seeker, recruiter, company, conversationId } = await createInterviewChat(server);
  const phone = await openPhone({ user: seeker });
  await openChat(phone, company.name);
  await phone.getText('Not sure how to start?').waitFor();
  await phone.setOffline(true);
  await createMessageHistory(server, recruiter, conversationId, 5000);

  await phone.setOffline(false);

  await expect(getBubbles(phone).first()).toContainText('Message 5000', { timeout: 60_000 });
  await phone.page.getByTestId('message-list').evaluate((list) => list.scrollBy(0, 1500));
  await expect(phone.getText('Message 4950')).toBeAttached();
  expect(await getBubbles(phone).count()).toBeLessThan(200);
});
