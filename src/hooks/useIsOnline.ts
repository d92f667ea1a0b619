import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function getIsOnline(): boolean {
  return onlineManager.isOnline();
}

/** Tells whether the server was reachable at the latest attempt. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, getIsOnline);
}
