import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** Returns the props of a `RefreshControl` that spins for a pull, not for a background refetch. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: refreshContent,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
