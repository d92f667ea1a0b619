import { createOutboxStoreStandIn } from '../../../dev/standIns/outboxStore';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { ACK_TIMEOUT_MS, createOutbox, RETRY_DELAYS_MS } from './outbox';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openOutbox(store = createOutboxStoreStandIn(createMemoryStorage())) {
  const outbox = createOutbox(store, 'user-1', { now: () => new Date(), synchronize() {} });
  const sentEvents = [];
  await jest.advanceTimersByTimeAsync(0);
  return {
    store,
    outbox,
    sentEvents,
    connect: () => outbox.startSending((event) => sentEvents.push(event)),
    getSentBodies: () => sentEvents.map(({ body }) => body),
    refuseLatest: (code) => outbox.handleRefusal(sentEvents.at(-1).clientId, code),
  };
}

test('sends fifty queued messages in order, each after the previous acknowledgement', async () => {
  const { outbox, sentEvents, connect, getSentBodies } = await openOutbox();
  const bodies = Array.from({ length: 50 }, (_value, index) => String(index));
  await Promise.all(bodies.map((body) => outbox.addMessage('conversation-1', body)));

  connect();
  for (let count = 1; count <= 50; count++) {
    expect(sentEvents).toHaveLength(count);
    outbox.handleAcknowledgement(sentEvents.at(-1).clientId);
  }

  expect(getSentBodies()).toEqual(bodies);
});

test('repeats the client id after a lost acknowledgement and a restart', async () => {
  const firstRun = await openOutbox();
  firstRun.connect();
  await firstRun.outbox.addMessage('conversation-1', 'Hello');

  const secondRun = await openOutbox(firstRun.store);
  secondRun.connect();

  expect(secondRun.sentEvents).toHaveLength(1);
  expect(secondRun.sentEvents).toEqual(firstRun.sentEvents);
});

test('removes an acknowledged message from the store', async () => {
  const { store, outbox, sentEvents, connect } = await openOutbox();
  connect();
  await outbox.addMessage('conversation-1', 'Hello');

  outbox.handleAcknowledgement(sentEvents[0].clientId);

  expect(await store.listMessages('user-1')).toEqual([]);
});

test('sends a message again when no answer arrives', async () => {
  const { outbox, connect, getSentBodies } = await openOutbox();
  connect();
  await outbox.addMessage('conversation-1', 'Hello');

  jest.advanceTimersByTime(ACK_TIMEOUT_MS);

  expect(getSentBodies()).toEqual(['Hello', 'Hello']);
});

test('does not send a refused message again, even after a restart', async () => {
  const firstRun = await openOutbox();
  firstRun.connect();
  await firstRun.outbox.addMessage('conversation-1', 'Hello');
  firstRun.refuseLatest('conversation_locked');

  const secondRun = await openOutbox(firstRun.store);
  secondRun.connect();
  jest.runAllTimers();

  expect([...firstRun.getSentBodies(), ...secondRun.getSentBodies()]).toEqual(['Hello']);
});

test('stops retrying a message that keeps failing on the server', async () => {
  const { outbox, sentEvents, connect, refuseLatest } = await openOutbox();
  connect();
  await outbox.addMessage('conversation-1', 'Hello');

  for (const delayMs of RETRY_DELAYS_MS) {
    refuseLatest('internal_error');
    jest.advanceTimersByTime(delayMs);
  }
  refuseLatest('internal_error');
  jest.runAllTimers();

  expect(sentEvents).toHaveLength(RETRY_DELAYS_MS.length + 1);
  expect(outbox.messages.getValue()).toMatchObject([{ refusalCode: 'internal_error' }]);
});

test.each(['conversation_locked', 'rate_limited'])(
  'a message refused with %s holds up no other conversation',
  async (code) => {
    const { outbox, connect, refuseLatest, getSentBodies } = await openOutbox();
    connect();
    await outbox.addMessage('conversation-1', 'Refused');
    refuseLatest(code);

    await outbox.addMessage('conversation-2', 'Other');

    expect(getSentBodies()).toEqual(['Refused', 'Other']);
  },
);

test('a later message does not overtake one that waits for a retry', async () => {
  const { outbox, connect, refuseLatest, getSentBodies } = await openOutbox();
  connect();
  await outbox.addMessage('conversation-1', 'First');
  refuseLatest('rate_limited');

  await outbox.addMessage('conversation-1', 'Second');
  jest.advanceTimersByTime(RETRY_DELAYS_MS[0]);

  expect(getSentBodies()).toEqual(['First', 'First']);
});
