import type { QueryClient } from '@tanstack/react-query';
import type { HttpClient } from '../../api/httpClient';
import type { Device } from '../../device/device';
import type { ServerClock } from '../serverClock';
import type { Session } from '../session';
import { createStore, type Store } from '../store';
import { startConnection } from './connection';
import { createDrafts, type Drafts } from './drafts';
import { createOutbox, type Outbox } from './outbox';

export interface ChatDependencies {
  device: Device;
  apiUrl: string;
  http: HttpClient;
  queryClient: QueryClient;
  session: Session;
  serverClock: ServerClock;
}

interface LocalData {
  outbox: Outbox;
  drafts: Drafts;
}

interface ChatServices {
  isConnected: Pick<Store<boolean>, 'getValue' | 'subscribe'>;
  getLocalData(userId: string): LocalData;
  /** Opens the socket and the outbox of `userId`, and returns the function that closes them. */
  connect(userId: string): () => void;
  countUnsentMessages(userId: string): Promise<number>;
  /** Deletes the unsent messages and the drafts of `userId` from this phone. */
  deleteLocalData(userId: string): Promise<void>;
}

export function createChatServices(dependencies: ChatDependencies): ChatServices {
  const { device, session, serverClock } = dependencies;
  const isConnected = createStore(false);
  const localDataByUserId = new Map<string, LocalData>();

  function getLocalData(userId: string): LocalData {
    const localData = localDataByUserId.get(userId) ?? {
      outbox: createOutbox(device.outboxStore, userId, serverClock),
      drafts: createDrafts(device.outboxStore, userId),
    };
    localDataByUserId.set(userId, localData);
    return localData;
  }

  async function deleteLocalData(userId: string): Promise<void> {
    const { outbox, drafts } = getLocalData(userId);
    await device.outboxStore.deleteUserData(userId);
    outbox.messages.setValue([]);
    drafts.texts.setValue({});
  }

  // A session that ends with a 401 leaves its data, which only that user's next sign-in may keep.
  async function deleteOtherUsersData(userId: string): Promise<void> {
    const storedUserIds = await device.outboxStore.listUserIds();
    await Promise.all(storedUserIds.filter((id) => id !== userId).map(deleteLocalData));
  }

  return {
    isConnected,
    getLocalData,
    connect(userId) {
      const token = session.token.getValue();
      if (!token) return () => {};
      void deleteOtherUsersData(userId);
      const { outbox } = getLocalData(userId);
      return startConnection(dependencies, { token, outbox, isConnected });
    },
    countUnsentMessages: async (userId) => (await device.outboxStore.listMessages(userId)).length,
    deleteLocalData,
  };
}
