import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { enterText, pressButton } from '../../../test/actions';
import { CONVERSATION, createMessage } from '../../../test/chatSamples';
import { buildExhibit } from '../../../test/exhibitSamples';
import { createErrorResponse, SERVER_TIME } from '../../../test/fakeNetwork';
import { createFakeSockets } from '../../../test/fakeSockets';
import { renderApp } from '../../../test/renderApp';
import { FAIR, RECRUITER, SEEKER } from '../../../test/samples';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PATH = `/conversations/${CONVERSATION.id}`;

async function openMessages({ user = SEEKER, conversation = CONVERSATION, routes = {} } = {}) {
  const sockets = createFakeSockets();
  const app = await renderApp({
    user,
    routes: {
      'GET /conversations': { items: conversation ? [conversation] : [], nextCursor: null },
      [`GET ${PATH}`]: conversation,
      [`GET ${PATH}/messages`]: { items: [], hasMore: false, readSequence: 0 },
      ...routes,
    },
    configureDevice: (device) => void (device.network.openSocket = sockets.openSocket),
  });
  const socket = sockets.getLatest();
  await act(async () => socket.open());
  fireEvent.press(await screen.findByRole('tab', { name: /^Messages/ }));
  return { ...app, socket, receiveEvent: (event) => act(async () => socket.receiveEvent(event)) };
}

async function openChat(options) {
  const app = await openMessages(options);
  await pressButton(/^(Kisogawa Precision|Candidate 7K4-M92)/);
  await screen.findByText(/won't see your profile|is anonymous/);
  return app;
}

async function sendRefusedMessage() {
  const app = await openChat();
  await enterText('Write a message', 'Hello');
  await pressButton('Send');
  const [{ clientId }] = app.socket.sentEvents;
  await app.receiveEvent({ type: 'message.refused', clientId, code: 'conversation_locked' });
  return app;
}

describe('Messages', () => {
  test('says when there are no conversations', async () => {
    await openMessages({ conversation: null });

    expect(await screen.findByText('No conversations yet.')).toBeOnTheScreen();
  });

  test('shows the unread count on the tab', async () => {
    const counts = { unreadCount: 3, needsReplyCount: 1 };
    await openMessages({ routes: { 'GET /me/conversation-counts': counts } });

    expect(await screen.findByRole('tab', { name: 'Messages, 3 waiting' })).toBeOnTheScreen();
  });

  test('lets a recruiter filter for conversations that need a reply', async () => {
    const listConversations = ({ query }) => ({
      items: query.filter === 'needs_reply' ? [] : [CONVERSATION],
      nextCursor: null,
    });
    await openMessages({ user: RECRUITER, routes: { 'GET /conversations': listConversations } });
    await screen.findByText('Candidate 7K4-M92');

    fireEvent.press(screen.getByRole('radio', { name: 'Needs reply' }));

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });
});

describe('Chat', () => {
  test('marks an arriving message as read', async () => {
    const { network, receiveEvent } = await openChat();

    await receiveEvent({ type: 'message.new', message: createMessage(1) });

    await waitFor(() =>
      expect(network.getRequests(`POST ${PATH}/read`)).toMatchObject([{ body: { sequence: 1 } }]),
    );
  });

  test('shows when the other side has read a message', async () => {
    const { receiveEvent } = await openChat();
    await receiveEvent({
      type: 'message.new',
      message: createMessage(1, { senderRole: 'seeker' }),
    });
    await screen.findByText('Sent · 11:00');

    const conversationId = CONVERSATION.id;
    await receiveEvent({
      type: 'message.read',
      conversationId,
      readerRole: 'recruiter',
      sequence: 1,
    });

    expect(await screen.findByText('Read · 11:00')).toBeOnTheScreen();
  });

  test.each([
    [2000, '2,000 / 2,000', false],
    [2001, '2,001 / 2,000', true],
  ])('counts %i emoji as %s', async (count, counter, disabled) => {
    await openChat();

    await enterText('Write a message', '😀'.repeat(count));

    expect(screen.getByText(counter)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  test('keeps a draft after leaving', async () => {
    await openChat();
    await enterText('Write a message', 'Half a thought');

    await pressButton('Back');
    await pressButton(/Draft: Half a thought/);

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('keeps the text when the phone cannot store the message', async () => {
    const { device } = await openChat();
    device.outboxStore.saveMessage = () => Promise.reject(new Error('The disk is full'));
    await enterText('Write a message', 'Hello');

    await pressButton('Send');

    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });

  test('sends a refused message again on Retry', async () => {
    const { socket } = await sendRefusedMessage();

    await pressButton('Retry');

    expect(socket.sentEvents).toEqual([socket.sentEvents[0], socket.sentEvents[0]]);
  });

  test('removes a refused message on Delete', async () => {
    await sendRefusedMessage();

    await pressButton('Delete');

    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });

  test('copies a message after a long press', async () => {
    const { receiveEvent } = await openChat();
    await receiveEvent({ type: 'message.new', message: createMessage(1) });

    fireEvent(await screen.findByText('Message 1'), 'longPress');
    await pressButton('Copy text');

    expect(setStringAsync).toHaveBeenCalledWith('Message 1');
  });

  test("keeps a report's reason when sending it fails", async () => {
    const routes = { [`POST ${PATH}/reports`]: createErrorResponse(429, 'rate_limited') };
    await openChat({ user: RECRUITER, routes });
    await pressButton('More options');
    await pressButton('Report to the organizer');
    await enterText('What happened?', 'Spam');

    await pressButton('Send report');

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Spam')).toBeOnTheScreen();
  });
});

test('Blocked companies drops a company once it is unblocked', async () => {
  const items = [
    { conversationId: CONVERSATION.id, companyName: 'Seto Lab', blockedAt: SERVER_TIME },
  ];
  await renderApp({
    user: SEEKER,
    routes: {
      'GET /me/blocked-companies': { items },
      [`DELETE ${PATH}/block`]: () => {
        items.pop();
        return null;
      },
    },
  });
  await pressButton('Account');
  await pressButton(/^Blocked companies/);

  await pressButton('Unblock');

  expect(await screen.findByText('No blocked companies')).toBeOnTheScreen();
});

test("View company falls back to a later fair's cached list when its request fails", async () => {
  const laterFair = { ...FAIR, id: 'fair-2', date: '2027-02-06', isCurrent: false };
  const exhibit = buildExhibit('A-1', { company: { id: CONVERSATION.companyId } });
  const { services } = await openChat({
    routes: {
      'GET /fairs': { items: [FAIR, laterFair] },
      'GET /fairs/fair-2/exhibits': { items: [exhibit] },
      [`GET /companies/${CONVERSATION.companyId}`]: createErrorResponse(503, 'service_unavailable'),
    },
  });
  await services.queryClient.prefetchQuery(
    services.api.queryOptions('get', '/fairs/{fairId}/exhibits', {
      params: { path: { fairId: laterFair.id } },
    }),
  );

  await pressButton('More options');
  await pressButton('View company');

  expect(await screen.findByText('Local roots')).toBeOnTheScreen();
});

test('Want to hear more returns to the chat from which the company was opened', async () => {
  const { company } = buildExhibit('A-1', { company: { id: CONVERSATION.companyId } });
  await openChat({ routes: { [`GET /companies/${company.id}`]: { company, jobPostings: [] } } });
  await pressButton('More options');
  await pressButton('View company');

  await pressButton('Want to hear more');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
});
