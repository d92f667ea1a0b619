import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonogram } from '../domain/monogram';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useUserName } from '../hooks/useUser';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

function AccountButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('common.account')}
      onPress={() => navigation.navigate('Account')}
      className="h-11 w-11 items-center justify-center rounded-full bg-tab-bar"
    >
      <Text variant="label" color="white" allowFontScaling={false}>
        {getMonogram(useUserName())}
      </Text>
    </Touchable>
  );
}

function BackButton({ isOverlay }: { isOverlay: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="back"
      label={t('common.back')}
      background={isOverlay ? 'overlay' : 'surface'}
      onPress={navigation.goBack}
    />
  );
}

interface ScreenHeaderProps {
  title?: string;
  /** Text, or an element such as `FairSwitcher`. */
  subtitle?: ReactNode;
  leading?: 'back' | 'account';
  trailing?: ReactNode;
  /** Uses a smaller title, for a name of any length. */
  isCompact?: boolean;
  /** Uses white text, for a header over the camera. */
  isOverlay?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
  isCompact = false,
  isOverlay = false,
}: ScreenHeaderProps) {
  return (
    <View className="min-h-[62px] flex-row items-center gap-3 px-5 pb-3">
      {leading === 'back' && <BackButton isOverlay={isOverlay} />}
      {leading === 'account' && <AccountButton />}
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            color={isOverlay ? 'white' : 'foreground'}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color={isOverlay ? 'white' : 'secondary'} numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </View>
  );
}
