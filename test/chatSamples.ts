import type { Schemas } from '../src/api/types';
import { SERVER_TIME } from './fakeNetwork';

export const CONVERSATION: Schemas['Conversation'] = {
  id: 'conversation-1',
  companyId: 'company-1',
  companyName: 'Kisogawa Precision',
  origin: 'interest',
  alias: '7K4-M92',
  seekerName: null,
  isLocked: false,
  interviews: [],
  lastMessage: null,
  unreadCount: 0,
  needsReply: false,
  createdAt: SERVER_TIME,
  lastMessageAt: SERVER_TIME,
};

/** Returns a recruiter's message in `CONVERSATION`. */
export function createMessage(
  sequence: number,
  values: Partial<Schemas['Message']> = {},
): Schemas['Message'] {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION.id,
    sequence,
    clientId: `client-${sequence}`,
    senderRole: 'recruiter',
    senderName: 'Kato, HR',
    body: `Message ${sequence}`,
    sentAt: SERVER_TIME,
    readAt: null,
    ...values,
  };
}
