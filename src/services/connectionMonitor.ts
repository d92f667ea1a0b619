import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { HttpClient } from '../api/httpClient';
import type { Network } from '../device/network';

const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps React Query's online and focus states current, and returns the function that stops it.
 * The HTTP client sets the online state on every request; this probes the server while it is false.
 */
export function startConnectionMonitor(network: Network, http: HttpClient): () => void {
  function probeServer(): void {
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    http.GET('/health').catch(() => onlineManager.setOnline(false));
  }

  const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const unsubscribeNetwork = network.subscribe((isConnected) => {
    if (isConnected) probeServer();
    else onlineManager.setOnline(false);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    probeServer();
  });

  return () => {
    clearInterval(timer);
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
