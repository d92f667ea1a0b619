import { createCompany, createExhibit } from '../../server/test/fixtures/companies.ts';
import { createMessage, openConversation } from '../../server/test/fixtures/conversations.ts';
import { createCheckedInReservation, createFair } from '../../server/test/fixtures/fairs.ts';
import { createInterview } from '../../server/test/fixtures/interviews.ts';
import { createRecruiter, createSeeker } from '../../server/test/fixtures/users.ts';
import { TODAY } from '../../server/test/testClock.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import {
  captureScreen,
  failRequests,
  SMALL_DARK_JAPANESE,
  stallRequests,
} from '../support/screenshots.ts';
import { test } from '../support/test.ts';

const ENGLISH = {
  companyNames: ['Kisogawa Precision', 'Nagara Systems', 'Isewan Foods', 'Seto Ceramics Lab'],
  seekerName: 'Haruka Mizuno',
  recruiterName: 'Kato, HR',
  question: 'Hello. Do you take applications from people with no experience in IT?',
  answer: 'We do. Come by booth B-11 and we can talk about our training programme.',
  invitation: 'Thank you for stopping by. Would you like to tour the Ichinomiya plant next week?',
  reply: "I'd like that very much. Is a weekday evening possible?",
  proposal: 'Of course. Thursday at 18:30?',
};

const JAPANESE: typeof ENGLISH = {
  companyNames: [
    '株式会社木曽川プレシジョンテクノロジーホールディングス',
    '長良システムズ株式会社',
    '伊勢湾フーズ株式会社',
    '瀬戸セラミックス研究所',
  ],
  seekerName: '勅使河原 春香',
  recruiterName: '人事部 採用担当 加藤',
  question: 'はじめまして。IT業界は未経験なのですが、応募は可能でしょうか。',
  answer: 'もちろん可能です。研修制度についてブースでご説明いたします。',
  invitation: '本日はありがとうございました。来週、一宮工場の見学はいかがでしょうか。',
  reply: 'ぜひ伺いたいです。平日の夜でも可能でしょうか。',
  proposal: '木曜日の18:30はいかがですか。',
};

async function createChats(server: TestServer, texts: typeof ENGLISH) {
  const fair = await createFair(server);
  const seeker = await createSeeker(server, { name: texts.seekerName });
  async function createExhibitor(index: number) {
    const company = await createCompany(server, { name: texts.companyNames[index] });
    const recruiter = await createRecruiter(server, company, { displayName: texts.recruiterName });
    return { company, recruiter, exhibit: await createExhibit(server, company, fair) };
  }

  server.clock.setJapanTime('2027-01-19', '21:10');
  const blockedId = await openConversation(seeker, (await createExhibitor(3)).company);
  await seeker.api.put(`/conversations/${blockedId}/block`);
  await openConversation(seeker, (await createExhibitor(2)).company);

  server.clock.setJapanTime('2027-01-22', '19:05');
  const { company, recruiter, exhibit } = await createExhibitor(0);
  const asked = await createExhibitor(1);
  const askedId = await openConversation(seeker, asked.company);
  await createMessage(server, seeker, askedId, texts.question);
  await createMessage(server, asked.recruiter, askedId, texts.answer);
  const visitor = await createSeeker(server);
  await createMessage(server, visitor, await openConversation(visitor, company), texts.question);

  server.clock.setJapanTime(TODAY, '14:20');
  await createCheckedInReservation(server, seeker, fair);
  const { conversationId } = await createInterview(server, seeker, exhibit);
  server.clock.setJapanTime(TODAY, '14:32');
  await createMessage(server, recruiter, conversationId, texts.invitation);
  server.clock.setJapanTime(TODAY, '14:40');
  await createMessage(server, seeker, conversationId, texts.reply);
  await recruiter.api.post(`/conversations/${conversationId}/read`, { sequence: 2 });
  server.clock.setJapanTime(TODAY, '14:41');
  await createMessage(server, recruiter, conversationId, texts.proposal);
  return { seeker, recruiter, conversationId };
}

test("a seeker's chats", async ({ server, openPhone }) => {
  const { seeker } = await createChats(server, ENGLISH);
  const phone = await openPhone({ user: seeker });
  await phone.openTab('Messages');
  await captureScreen(phone, 'messages', phone.getText('Nagara Systems'));

  await phone.pressButton(/^Isewan Foods/);
  await captureScreen(phone, 'chat-empty', phone.getText('Not sure how to start?'));
  await phone.getField('Write a message').fill('I have a long question. '.repeat(84));
  await captureScreen(phone, 'chat-too-long', phone.getText(/characters or fewer/));
  await phone.pressButton('Back');

  await phone.pressButton(/^Kisogawa Precision/);
  await captureScreen(phone, 'chat', phone.getText('Read · 14:40'));
  await phone.getText(ENGLISH.reply).click({ delay: 800 });
  await captureScreen(phone, 'chat-copy', phone.getButton('Copy text'));
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.pressButton('More options');
  await captureScreen(phone, 'chat-menu', phone.getButton('Block company'));
  await phone.pressButton('Report to the organizer');
  await captureScreen(phone, 'chat-report', phone.getButton('Send report'));
  await phone.pressButton('Cancel');
  await phone.pressButton('More options');
  await phone.pressButton('Block company');
  await captureScreen(phone, 'chat-block', phone.getButton('Block'));
  await phone.pressButton('Cancel');

  await phone.setOffline(true);
  await phone.getField('Write a message').fill('Thursday works. See you then.');
  await phone.pressButton('Send');
  await captureScreen(phone, 'chat-offline', phone.getText('Not sent yet'));
  await phone.pressButton('Back');
  await captureScreen(phone, 'messages-offline', phone.getText('Nagara Systems'));
});

test("a recruiter's chats", async ({ server, openPhone }) => {
  const { seeker, recruiter, conversationId } = await createChats(server, ENGLISH);
  const phone = await openPhone({ user: recruiter });
  await phone.openTab('Messages');
  await captureScreen(phone, 'messages-recruiter', phone.getText(/^Candidate /));

  await phone.pressButton(/^Candidate /);
  await captureScreen(phone, 'chat-recruiter', phone.getText('This visitor is anonymous'));
  await phone.pressButton('Back');

  await phone.pressButton(/^Haruka Mizuno/);
  await phone.getText(ENGLISH.reply).waitFor();
  await phone.setOffline(true);
  await phone.getField('Write a message').fill('Please bring indoor shoes.');
  await phone.pressButton('Send');
  await seeker.api.put(`/conversations/${conversationId}/block`);
  await phone.setOffline(false);
  await captureScreen(phone, 'chat-refused', phone.getButton('Retry'));
});

test('blocked companies', async ({ server, openPhone }) => {
  const { seeker } = await createChats(server, ENGLISH);
  const phone = await openPhone({ user: seeker });
  await phone.openTab('Messages');
  await phone.pressButton(/^Seto Ceramics Lab/);
  await captureScreen(phone, 'chat-blocked', phone.getButton('Unblock'));
  await phone.pressButton('Back');

  await phone.openTab('Home');
  await phone.pressButton('Account');
  await phone.pressButton(/^Blocked companies/);
  await captureScreen(phone, 'blocked-companies', phone.getButton('Unblock'));
  await phone.setOffline(true);
  await captureScreen(phone, 'blocked-companies-offline', phone.getText(/You're offline/));

  await phone.setOffline(false);
  await phone.pressButton('Unblock');
  await captureScreen(phone, 'blocked-companies-empty', phone.getText('No blocked companies'));
});

test('no conversations', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createSeeker(server) });
  await phone.openTab('Messages');
  await captureScreen(phone, 'messages-empty', phone.getText('No conversations yet.'));
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`chat screens in the ${state} state`, async ({ server, openPhone }) => {
    const { seeker } = await createChats(server, ENGLISH);
    const phone = await openPhone({ user: seeker });
    const landmark =
      state === 'error' ? phone.getButton('Retry') : phone.page.getByRole('progressbar');
    await interceptRequests(phone, /^\/conversations$/);
    await phone.openTab('Messages');
    await captureScreen(phone, `messages-${state}`, landmark);

    await phone.page.unrouteAll();
    await phone.restartApp();
    await interceptRequests(phone, /\/messages$|^\/me\/blocked-companies$/);
    await phone.openTab('Messages');
    await phone.pressButton(/^Kisogawa Precision/);
    await captureScreen(phone, `chat-${state}`, landmark);

    await phone.pressButton('Back');
    await phone.openTab('Home');
    await phone.pressButton('Account');
    await phone.pressButton(/^Blocked companies/);
    await captureScreen(phone, `blocked-companies-${state}`, landmark);
  });
}

test('chat screens in dark Japanese', async ({ server, openPhone }) => {
  const { seeker } = await createChats(server, JAPANESE);
  const phone = await openPhone({ ...SMALL_DARK_JAPANESE, user: seeker });
  await phone.openTab('メッセージ');
  await captureScreen(phone, 'messages-ja', phone.getText('長良システムズ'));

  await phone.pressButton(/^伊勢湾フーズ/);
  await captureScreen(phone, 'chat-empty-ja', phone.getText('書き出しの例'));
  await phone.pressButton('戻る');
  await phone.pressButton(/^木曽川/);
  await captureScreen(phone, 'chat-ja', phone.getText(JAPANESE.reply));

  await phone.pressButton('その他の操作');
  await phone.pressButton('この企業をブロック');
  await captureScreen(phone, 'chat-block-ja', phone.getButton('ブロックする'));
  await phone.pressButton('キャンセル');
  await phone.pressButton('戻る');

  await phone.openTab('ホーム');
  await phone.pressButton('アカウント');
  await phone.pressButton(/^ブロック/);
  await captureScreen(phone, 'blocked-companies-ja', phone.getButton('ブロックを解除'));
});

test("a recruiter's chats in dark Japanese", async ({ server, openPhone }) => {
  const { recruiter } = await createChats(server, JAPANESE);
  const phone = await openPhone({ ...SMALL_DARK_JAPANESE, user: recruiter });
  await phone.openTab('メッセージ');
  await captureScreen(phone, 'messages-recruiter-ja', phone.getText(JAPANESE.seekerName));

  await phone.pressButton(/^候補者 /);
  await captureScreen(phone, 'chat-recruiter-ja', phone.getText(JAPANESE.question));
});
