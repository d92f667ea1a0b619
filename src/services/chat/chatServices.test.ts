import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { createStandInDevice } from '../../../dev/standIns/device';
import { CONVERSATION, createMessage } from '../../../test/chatSamples';
import { createErrorResponse, createFakeNetwork } from '../../../test/fakeNetwork';
import { createFakeSockets } from '../../../test/fakeSockets';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { SEEKER } from '../../../test/samples';
import { createServices } from '../services';
import { fetchHistory, getHistoryKey } from './messageHistory';
import { THROTTLE_INTERVAL_MS } from './refetchThrottle';

const MESSAGES_ROUTE = `GET /conversations/${CONVERSATION.id}/messages`;
const cleanups = [];

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => {
  cleanups.splice(0).forEach((cleanup) => cleanup());
  jest.useRealTimers();
});

async function connectApp(routes = {}) {
  const sockets = createFakeSockets();
  const network = {
    ...createFakeNetwork({ 'GET /me': SEEKER, ...routes }),
    openSocket: sockets.openSocket,
    subscribe: jest.fn(() => () => {}),
  };
  const device = createStandInDevice(createMemoryStorage(), network);
  const services = await createServices(device, 'https://api.example.com');
  await services.session.start({ token: 'session-token', user: SEEKER });
  cleanups.push(services.chat.connect(SEEKER.id));
  sockets.getLatest().open();
  await jest.advanceTimersByTimeAsync(THROTTLE_INTERVAL_MS);

  async function observeQuery(options) {
    const observer = new QueryObserver(services.queryClient, options);
    cleanups.push(observer.subscribe(() => {}));
    await jest.advanceTimersByTimeAsync(0);
    return observer;
  }
  async function receiveEvent(event) {
    sockets.getLatest().receiveEvent(event);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...services, network, sockets, observeQuery, receiveEvent };
}

function createFairsQuery(queryFn = jest.fn(async () => [])) {
  return { queryKey: ['fairs'], queryFn, meta: { invalidateOn: ['fairs.changed'] } };
}

describe('change events', () => {
  test('refetch only the queries that list the event', async () => {
    const app = await connectApp();
    const query = createFairsQuery();
    await app.observeQuery(query);

    await app.receiveEvent({ type: 'exhibits.changed' });
    await app.receiveEvent({ type: 'fairs.changed' });

    expect(query.queryFn).toHaveBeenCalledTimes(2);
  });

  test('in a burst cause one refetch at once and one at the end', async () => {
    const app = await connectApp();
    const query = createFairsQuery();
    await app.observeQuery(query);

    for (let count = 0; count < 20; count++) await app.receiveEvent({ type: 'fairs.changed' });
    await jest.advanceTimersByTimeAsync(5 * THROTTLE_INTERVAL_MS);

    expect(query.queryFn).toHaveBeenCalledTimes(3);
  });

  test("are not lost during a query's first fetch", async () => {
    const app = await connectApp();
    const queryFn = jest
      .fn(async () => 'current')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100, 'outdated')));
    const observer = await app.observeQuery(createFairsQuery(queryFn));

    await app.receiveEvent({ type: 'fairs.changed' });
    await jest.advanceTimersByTimeAsync(2 * THROTTLE_INTERVAL_MS);

    expect(observer.getCurrentResult().data).toBe('current');
  });
});

describe('a gap', () => {
  async function observeHistory() {
    const storedMessages = [createMessage(1)];
    const app = await connectApp({
      [MESSAGES_ROUTE]: ({ query }) => {
        const items = storedMessages.slice(Number(query.after ?? 0));
        return { items: items.slice(0, 2), hasMore: items.length > 2, readSequence: 0 };
      },
    });
    const observer = await app.observeQuery({
      queryKey: getHistoryKey(CONVERSATION.id),
      queryFn: () => fetchHistory(app, CONVERSATION.id),
      meta: { invalidateOn: ['conversation.changed'] },
    });
    storedMessages.push(...[2, 3, 4, 5].map((sequence) => createMessage(sequence)));
    return { app, storedMessages, getMessages: () => observer.getCurrentResult().data.messages };
  }

  test('is filled after a reconnect', async () => {
    const { app, storedMessages, getMessages } = await observeHistory();
    app.sockets.getLatest().close();
    await jest.advanceTimersByTimeAsync(1000);

    app.sockets.getLatest().open();
    await jest.advanceTimersByTimeAsync(0);

    expect(getMessages()).toEqual(storedMessages);
  });

  test('is filled when the server reports missed events', async () => {
    const { app, storedMessages, getMessages } = await observeHistory();

    await app.receiveEvent({ type: 'events.missed' });

    expect(getMessages()).toEqual(storedMessages);
  });

  test('is filled when a message skips a sequence number', async () => {
    const { app, storedMessages, getMessages } = await observeHistory();

    await app.receiveEvent({ type: 'message.new', message: createMessage(5) });

    expect(getMessages()).toEqual(storedMessages);
  });

  test('is not assumed for a message that arrives twice', async () => {
    const { app, getMessages } = await observeHistory();

    await app.receiveEvent({ type: 'message.new', message: createMessage(2) });
    await app.receiveEvent({ type: 'message.new', message: createMessage(2) });

    expect(getMessages()).toHaveLength(2);
  });
});

describe('a closed socket', () => {
  test.each([
    ['the network signal', ({ network }) => network.subscribe.mock.calls[0][0](true)],
    ['the foreground', () => [false, true].forEach((value) => focusManager.setFocused(value))],
    ['a reachable server', () => [false, true].forEach((value) => onlineManager.setOnline(value))],
  ])('reconnects at once on %s', async (_name, emitSignal) => {
    const app = await connectApp();
    app.sockets.getLatest().close();

    emitSignal(app);

    expect(app.sockets.all).toHaveLength(2);
  });

  test('sends queued messages when it opens again, without a network signal', async () => {
    const { chat, sockets } = await connectApp();
    sockets.getLatest().close();
    await chat.getLocalData(SEEKER.id).outbox.addMessage(CONVERSATION.id, 'Hello');
    await jest.advanceTimersByTimeAsync(1000);

    sockets.getLatest().open();

    expect(sockets.getLatest().sentEvents).toMatchObject([{ type: 'message.send', body: 'Hello' }]);
  });

  test('signs out if the session has ended', async () => {
    const app = await connectApp({ 'GET /me': createErrorResponse(401, 'unauthenticated') });

    app.sockets.getLatest().close();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.session.token.getValue()).toBeNull();
  });
});

describe('local data', () => {
  test("another user's unsent messages are not sent", async () => {
    const { chat, sockets } = await connectApp();

    await chat.getLocalData('other-user').outbox.addMessage(CONVERSATION.id, 'Hello');

    expect(sockets.getLatest().sentEvents).toEqual([]);
  });

  test("another user's connection deletes it", async () => {
    const { chat } = await connectApp();
    const { outbox } = chat.getLocalData(SEEKER.id);
    await outbox.addMessage(CONVERSATION.id, 'Hello');

    const disconnect = chat.connect('other-user');
    await jest.advanceTimersByTimeAsync(0);
    disconnect();

    expect(await chat.countUnsentMessages(SEEKER.id)).toBe(0);
  });

  test('deleting it removes unsent messages and drafts', async () => {
    const { chat } = await connectApp();
    const { outbox, drafts } = chat.getLocalData(SEEKER.id);
    await outbox.addMessage(CONVERSATION.id, 'Hello');
    drafts.setText(CONVERSATION.id, 'Draft');

    await chat.deleteLocalData(SEEKER.id);

    expect(await chat.countUnsentMessages(SEEKER.id)).toBe(0);
    expect([outbox.messages.getValue(), drafts.texts.getValue()]).toEqual([[], {}]);
  });
});
