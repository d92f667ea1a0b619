import { onlineManager } from '@tanstack/react-query';
import { isTransientFailure } from '../api/errors';
import { createHttpClient } from '../api/httpClient';
import type { Device } from '../device/device';
import { loadStoredValue } from './storedValue';

interface SessionRevoker {
  /** Revokes the session of `token`, and with it the push token, once the server is reachable. */
  enqueueRevocation(token: string): void;
}

/** Completes sign-outs on the server, also those that happened offline or before a restart. */
export async function loadSessionRevoker(
  { network, secureStore }: Device,
  apiUrl: string,
): Promise<SessionRevoker> {
  const pendingTokens = await loadStoredValue<string[]>(secureStore, 'pendingRevocations', []);

  async function revokeSession(token: string): Promise<void> {
    // The app's own client would send the token of whoever is signed in by now.
    const http = createHttpClient({
      apiUrl,
      fetch: network.fetch,
      getToken: () => token,
      onServerResponse: () => {},
      onUnreachable: () => onlineManager.setOnline(false),
      onUnauthenticated: () => {},
    });
    const shouldRetry = await http.DELETE('/auth/session').then(() => false, isTransientFailure);
    if (shouldRetry) return;
    pendingTokens.setValue(pendingTokens.getValue().filter((pending) => pending !== token));
  }

  function revokePendingSessions(): void {
    pendingTokens.getValue().forEach(revokeSession);
  }

  revokePendingSessions();
  onlineManager.subscribe((isOnline) => {
    if (isOnline) revokePendingSessions();
  });

  return {
    enqueueRevocation(token) {
      pendingTokens.setValue([...pendingTokens.getValue(), token]);
      revokePendingSessions();
    },
  };
}
