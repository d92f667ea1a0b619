import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../hooks/useIsOnline';
import { Backdrop } from './Backdrop';
import { Banner } from './Banner';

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
    </View>
  );
}
