import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import type { Schemas } from '../api/types';
import type { Device } from '../device/device';
import { createStore, type Store } from './store';

const TOKEN_KEY = 'sessionToken';
const MARKER_KEY = 'hasSession';

export const USER_QUERY_KEY = ['get', '/me'];

export interface Session {
  token: Pick<Store<string | null>, 'getValue' | 'subscribe'>;
  start(signIn: Schemas['SignIn']): Promise<void>;
  /** Forgets the token and every cached response on this phone. It sends no request. */
  end(): Promise<void>;
}

export async function loadSession(
  { secureStore, storage }: Device,
  queryClient: QueryClient,
  persister: Persister,
): Promise<Session> {
  // The iOS keychain outlasts an uninstall and the app's storage does not, so a token counts only
  // together with the marker.
  const hasMarker = (await storage.getItem(MARKER_KEY)) !== null;
  const token = createStore(hasMarker ? await secureStore.getItem(TOKEN_KEY) : null);

  async function clearCache(): Promise<void> {
    queryClient.clear();
    await persister.removeClient();
  }

  return {
    token,
    async start(signIn) {
      await clearCache();
      await secureStore.setItem(TOKEN_KEY, signIn.token);
      await storage.setItem(MARKER_KEY, 'true');
      queryClient.setQueryData(USER_QUERY_KEY, signIn.user);
      token.setValue(signIn.token);
    },
    async end() {
      token.setValue(null);
      await storage.removeItem(MARKER_KEY);
      await secureStore.removeItem(TOKEN_KEY);
      await clearCache();
    },
  };
}
