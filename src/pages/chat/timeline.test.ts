import { createMessage } from '../../../test/chatSamples';
import { buildTimeline } from './timeline';

const INTERVIEW = { id: 'interview-1', boothNo: 'A-04', createdAt: '2027-01-23T14:20:00+09:00' };

function buildSeekerTimeline(messages, { readSequence = 0, ...values } = {}) {
  const { rows, trailingMarkers } = buildTimeline({
    role: 'seeker',
    history: { messages, readSequence },
    unsentMessages: [],
    interviews: [],
    isConnected: true,
    ...values,
  });
  const oldestFirst = [...rows].reverse();
  const markerKeys = (markers) => markers.map(({ key }) => key);
  return {
    rows: oldestFirst,
    outline: [
      ...oldestFirst.flatMap(({ markers, body }) => [...markerKeys(markers), body]),
      ...markerKeys(trailingMarkers),
    ],
  };
}

test('starts a new day at midnight in Japan', () => {
  const { outline } = buildSeekerTimeline([
    createMessage(1, { sentAt: '2027-01-22T14:59:00Z' }),
    createMessage(2, { sentAt: '2027-01-22T15:00:00Z' }),
    createMessage(3, { sentAt: '2027-01-23T01:00:00Z' }),
  ]);

  expect(outline).toEqual(['2027-01-22', 'Message 1', '2027-01-23', 'Message 2', 'Message 3']);
});

test('places the profile notice between the messages around the interview', () => {
  const messages = [createMessage(1), createMessage(2, { sentAt: '2027-01-23T06:00:00Z' })];

  const { outline } = buildSeekerTimeline(messages, { interviews: [INTERVIEW] });

  expect(outline).toEqual(['2027-01-23', 'Message 1', 'interview-1', 'Message 2']);
});

test('shows the profile notice in a chat without messages', () => {
  const { outline } = buildSeekerTimeline([], { interviews: [INTERVIEW] });

  expect(outline).toEqual(['2027-01-23', 'interview-1']);
});

test('omits a profile notice that belongs among messages not yet loaded', () => {
  const messages = [createMessage(51, { sentAt: '2027-01-25T06:00:00Z' })];

  const { outline } = buildSeekerTimeline(messages, { interviews: [INTERVIEW] });

  expect(outline).toEqual(['2027-01-25', 'Message 51']);
});

test('shows a message once while it is both stored and in the outbox', () => {
  const message = createMessage(1, { senderRole: 'seeker' });
  const unsentMessages = [{ ...message, createdAt: message.sentAt, refusalCode: null }];

  const { rows } = buildSeekerTimeline([message], { unsentMessages });

  expect(rows).toMatchObject([{ status: 'sent' }]);
});

test('captions only the last of several messages in one minute', () => {
  const { rows } = buildSeekerTimeline([
    createMessage(1),
    createMessage(2),
    createMessage(3, { senderName: 'Sato, HR' }),
  ]);

  expect(rows.map(({ hasCaption }) => hasCaption)).toEqual([false, true, true]);
});
