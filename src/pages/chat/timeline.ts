import type { Schemas } from '../../api/types';
import type { UnsentMessage } from '../../device/outboxStore';
import { getJapanDate } from '../../i18n/japanTime';
import { hasOlderMessages, type MessageHistory } from '../../services/chat/messageHistory';

type Interview = Schemas['Conversation']['interviews'][number];

export type TimelineMarker =
  { type: 'day'; key: string; date: string } | { type: 'interview'; key: string; boothNo: string };

interface TimelineMessage {
  clientId: string;
  senderRole: Schemas['ChatRole'];
  /** Set for a recruiter only: the screen's title already names the seeker. */
  senderName: string | null;
  body: string;
  time: string;
  status: 'received' | 'sent' | 'read' | 'sending' | 'unsent' | 'refused';
  refusalCode: UnsentMessage['refusalCode'];
}

export interface TimelineRow extends TimelineMessage {
  /** The markers directly above the message. */
  markers: TimelineMarker[];
  /** False when the next message's caption would say the same. */
  hasCaption: boolean;
}

export interface Timeline {
  /** Newest first. */
  rows: TimelineRow[];
  /** The markers below the newest message. */
  trailingMarkers: TimelineMarker[];
}

interface TimelineInput {
  role: Schemas['ChatRole'];
  history: MessageHistory | undefined;
  unsentMessages: UnsentMessage[];
  interviews: Interview[];
  isConnected: boolean;
}

function listMessages(input: TimelineInput): TimelineMessage[] {
  const { role, history, unsentMessages, isConnected } = input;
  const { messages = [], readSequence = 0 } = history ?? {};
  const waitingStatus = isConnected ? 'sending' : 'unsent';

  const storedMessages = messages.map((message): TimelineMessage => {
    const { clientId, senderRole, body } = message;
    const ownStatus = message.sequence <= readSequence ? 'read' : 'sent';
    return {
      clientId,
      senderRole,
      senderName: senderRole === 'recruiter' ? message.senderName : null,
      body,
      time: message.sentAt,
      status: senderRole === role ? ownStatus : 'received',
      refusalCode: null,
    };
  });
  // A message whose acknowledgement was lost is in the history and still in the outbox.
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  const waitingMessages = unsentMessages
    .filter(({ clientId }) => !storedClientIds.has(clientId))
    .map(({ clientId, body, createdAt, refusalCode }): TimelineMessage => {
      const status = refusalCode ? 'refused' : waitingStatus;
      return {
        clientId,
        senderRole: role,
        senderName: null,
        body,
        time: createdAt,
        status,
        refusalCode,
      };
    });
  return [...storedMessages, ...waitingMessages];
}

function hasSameCaption(row: TimelineRow, nextRow: TimelineRow): boolean {
  const getMinute = ({ time }: TimelineRow) => Math.floor(Date.parse(time) / 60_000);
  return (
    nextRow.markers.length === 0 &&
    row.status !== 'refused' &&
    row.status === nextRow.status &&
    row.senderName === nextRow.senderName &&
    getMinute(row) === getMinute(nextRow)
  );
}

/** Orders the stored and the unsent messages, and places the day and interview markers. */
export function buildTimeline(input: TimelineInput): Timeline {
  const { history } = input;
  const interviews = history ? input.interviews : [];
  const oldestMessage = history && hasOlderMessages(history) ? history.messages[0] : undefined;
  let pendingInterviews = interviews.filter(
    ({ createdAt }) => !oldestMessage || Date.parse(createdAt) > Date.parse(oldestMessage.sentAt),
  );
  let currentDate = '';

  function takeDayMarkers(time: string): TimelineMarker[] {
    const date = getJapanDate(time);
    if (date <= currentDate) return [];
    currentDate = date;
    return [{ type: 'day', key: date, date }];
  }

  function takeInterviewMarkers(untilMs: number): TimelineMarker[] {
    const due = pendingInterviews.filter(({ createdAt }) => Date.parse(createdAt) <= untilMs);
    pendingInterviews = pendingInterviews.slice(due.length);
    return due.flatMap(({ id, boothNo, createdAt }): TimelineMarker[] => [
      ...takeDayMarkers(createdAt),
      { type: 'interview', key: id, boothNo },
    ]);
  }

  const rows: TimelineRow[] = [];
  for (const message of listMessages(input)) {
    const markers = [
      ...takeInterviewMarkers(Date.parse(message.time)),
      ...takeDayMarkers(message.time),
    ];
    const row = { ...message, markers, hasCaption: true };
    const previousRow = rows.at(-1);
    if (previousRow && hasSameCaption(previousRow, row)) previousRow.hasCaption = false;
    rows.push(row);
  }
  return { rows: rows.reverse(), trailingMarkers: takeInterviewMarkers(Infinity) };
}
