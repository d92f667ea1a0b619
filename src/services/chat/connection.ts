import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Store } from '../store';
import { createCacheUpdater } from './cacheUpdater';
import type { ChatDependencies } from './chatServices';
import type { Outbox } from './outbox';
import { startSocket } from './socket';

interface ConnectionOptions {
  token: string;
  outbox: Outbox;
  isConnected: Store<boolean>;
}

/** Joins a session's socket to the query cache and the outbox. Returns the function that ends it. */
export function startConnection(
  { device: { network }, apiUrl, http, queryClient }: ChatDependencies,
  { token, outbox, isConnected }: ConnectionOptions,
): () => void {
  const cacheUpdater = createCacheUpdater(queryClient);

  function markDisconnected(): void {
    isConnected.setValue(false);
    outbox.stopSending();
  }

  const socket = startSocket({
    network,
    url: `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`,
    token,
    onOpen() {
      isConnected.setValue(true);
      outbox.startSending(socket.sendEvent);
      cacheUpdater.refetchLiveQueries();
    },
    onEvent(event) {
      cacheUpdater.applyEvent(event);
      if (event.type === 'message.ack') outbox.handleAcknowledgement(event.clientId);
      if (event.type === 'message.refused') outbox.handleRefusal(event.clientId, event.code);
    },
    onFailure() {
      markDisconnected();
      // A socket does not tell why it failed. The HTTP client does: it signs out after a 401, and
      // it sets the offline state if the server is unreachable.
      void Promise.allSettled([http.GET('/me')]);
    },
  });

  function checkConnectionIf(condition: boolean): void {
    if (condition) socket.checkConnection();
  }
  const unsubscribeFunctions = [network, focusManager, onlineManager].map((signal) =>
    signal.subscribe(checkConnectionIf),
  );

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    socket.stop();
    cacheUpdater.stop();
    markDisconnected();
  };
}
