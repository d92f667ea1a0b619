import type { OutboxStore } from '../../device/outboxStore';
import { createStore } from '../store';

export type Drafts = ReturnType<typeof createDrafts>;

/** The text that one user has typed but not sent, by conversation id. */
export function createDrafts(store: OutboxStore, userId: string) {
  const texts = createStore<Record<string, string>>({});

  void store.listDrafts(userId).then((drafts) => {
    const storedTexts = drafts.map(({ conversationId, text }) => [conversationId, text]);
    texts.setValue({ ...Object.fromEntries(storedTexts), ...texts.getValue() });
  });

  return {
    texts,
    getText: (conversationId: string) => texts.getValue()[conversationId] ?? '',
    setText(conversationId: string, text: string): void {
      texts.setValue({ ...texts.getValue(), [conversationId]: text });
      void store.saveDraft(userId, { conversationId, text });
    },
  };
}
