import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function getIsAppActive(): boolean {
  return focusManager.isFocused();
}

/** Tells whether the calling screen has the focus and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, getIsAppActive);
  return useIsFocused() && isAppActive;
}
