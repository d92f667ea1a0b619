import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Text } from '../../src/components/Text';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { DevMenu, type DevMenuProps } from './DevMenu';

const SIDE_BY_SIDE_MIN_WIDTH = 800;

/** Shows the dev menu beside the app in a wide window, and behind a strip above it on a phone. */
export function DevShell({ children, ...menuProps }: DevMenuProps & { children: ReactNode }) {
  const [queryClient] = useState(() => new QueryClient());
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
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

  return (
    <ThemeProvider preference="system">
      <Pressable
        role="button"
        onPress={() => setIsOpen(!isOpen)}
        className="items-center bg-tab-bar pb-1.5"
        style={{ paddingTop: (initialWindowMetrics?.insets.top ?? 0) + 6 }}
      >
        <Text variant="badge" color="white">
          {isOpen ? 'Close dev menu' : 'Dev menu'}
        </Text>
      </Pressable>
      <View className="flex-1">
        {children}
        {isOpen && <View className="absolute inset-0 bg-background p-4">{menu}</View>}
      </View>
    </ThemeProvider>
  );
}
