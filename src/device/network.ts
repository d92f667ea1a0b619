import { addNetworkStateListener } from 'expo-network';

export interface Network {
  fetch(request: Request, init?: RequestInit): Promise<Response>;
  openSocket(url: string, protocols: string[]): WebSocket;
  /** Reports the system's connection signal, which can stay false after the app resumes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNativeNetwork(): Network {
  return {
    fetch: (request, init) => fetch(request, init),
    openSocket: (url, protocols) => new WebSocket(url, protocols),
    subscribe(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      return () => subscription.remove();
    },
  };
}
