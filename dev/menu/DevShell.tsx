import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Text } from '../../src/components/Text';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { DevMenu, type DevMenuProps } from './DevMenu';

const SIDE_BY_SIDE_MIN_WIDTH = 800;

/** Shows the dev menu beside the app in a wide window, and behind a button at its edge on a phone. */
export function DevShell({ children, ...menuProps }: DevMenuProps & { children: ReactNode }) {
  const [queryClient] = useState(() => new QueryClient());
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const insets = initialWindowMetrics?.insets;
  const menu = (
    <QueryClientProvider client={queryClient}>
      <DevMenu {...menuProps} onAction={() => setIsOpen(false)} />
    </QueryClientProvider>
  );

  if (isWide) {
    return (
      <ThemeProvider preference="system">
        <View className="flex-1 flex-row items-center justify-center gap-6 bg-border p-4">
          <View className="h-full max-h-[844px] w-[390px] overflow-hidden rounded-[32px]">
            {children}
          </View>
          <View className="h-full max-h-[844px] w-[360px]">{menu}</View>
        </View>
      </ThemeProvider>
    );
  }

  // The button floats, because the keyboard's avoidance assumes that the app fills the window.
  return (
    <ThemeProvider preference="system">
      {children}
      {isOpen && (
        <View
          className="absolute inset-0 bg-background px-4"
          style={{ paddingTop: insets?.top, paddingBottom: insets?.bottom }}
        >
          {menu}
        </View>
      )}
      <Pressable
        role="button"
        aria-label={isOpen ? 'Close dev menu' : 'Dev menu'}
        onPress={() => setIsOpen(!isOpen)}
        className="absolute right-0 top-1/2 h-11 justify-center rounded-l-icon bg-tab-bar px-1.5"
      >
        <Text variant="badge" color="white">
          {isOpen ? 'Close' : 'Dev'}
        </Text>
      </Pressable>
    </ThemeProvider>
  );
}
