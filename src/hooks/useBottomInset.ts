import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_GAP, TAB_BAR_HEIGHT } from '../theme/tokens';

export function useIsInsideTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The distance between the screen's bottom edge and a floating bar or the last button. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, 16);
}

/** The padding that keeps a screen's content clear of the home indicator and the tab bar. */
export function useBottomInset(): number {
  const isInsideTab = useIsInsideTab();
  return useBottomMargin() + (isInsideTab ? TAB_BAR_HEIGHT + CONTENT_GAP : 0);
}
