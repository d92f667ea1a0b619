import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset, useIsInsideTab } from '../hooks/useBottomInset';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../theme/ThemeProvider';
import { Backdrop } from './Backdrop';
import { Banner } from './Banner';

/** Fades the content that scrolls behind the floating tab bar. */
function TabBarScrim() {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.7]}
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        height: useBottomInset(),
        pointerEvents: 'none',
      }}
    />
  );
}

interface ScreenProps {
  header?: ReactNode;
  /** Replaces the text of the offline banner. Null hides the banner. */
  offlineMessage?: string | null;
  children: ReactNode;
}

/** The frame of a screen: background, top safe area, header and offline banner. */
export function Screen({ header, offlineMessage, children }: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isInsideTab = useIsInsideTab();

  return (
    <View className="flex-1 bg-background">
      <Backdrop />
      <View className="flex-1" style={{ paddingTop: insets.top + 10 }}>
        {header}
        {!isOnline && offlineMessage !== null && (
          <View className="px-5 pb-3">
            <Banner icon="offline" message={offlineMessage ?? t('common.offlineBanner')} />
          </View>
        )}
        {children}
      </View>
      {isInsideTab && <TabBarScrim />}
    </View>
  );
}
