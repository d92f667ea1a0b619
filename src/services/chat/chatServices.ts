import type { QueryClient } from '@tanstack/react-query';
import type { HttpClient } from '../../api/httpClient';
import type { Device } from '../../device/device';
import type { ServerClock } from '../serverClock';
import type { Session } from '../session';

export interface ChatDependencies {
  device: Device;
  apiUrl: string;
  http: HttpClient;
  queryClient: QueryClient;
  session: Session;
  serverClock: ServerClock;
}

export interface ChatServices {
  /** Opens the socket and the outbox of `userId`, and returns the function that closes them. */
  connect(userId: string): () => void;
  countUnsentMessages(userId: string): Promise<number>;
  /** Deletes the unsent messages and the drafts of `userId` from this phone. */
  deleteLocalData(userId: string): Promise<void>;
}

export const createChatServices: (
  dependencies: ChatDependencies,
) => Promise<ChatServices> = async () => ({
  connect: () => () => {},
  countUnsentMessages: async () => 0,
  deleteLocalData: async () => {},
});
