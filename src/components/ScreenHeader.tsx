import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonogram } from '../domain/monogram';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useUserName } from '../hooks/useUser';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TITLE_VARIANTS = {
  regular: { default: 'title', largeText: 'heading' },
  compact: { default: 'heading', largeText: 'label' },
} as const;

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
  const isLargeText = useIsLargeText();
  const titleVariants = TITLE_VARIANTS[isCompact ? 'compact' : 'regular'];
  const subtitleElement =
    typeof subtitle === 'string' ? (
      <Text variant="caption" color={isOverlay ? 'white' : 'secondary'} numberOfLines={2}>
        {subtitle}
      </Text>
    ) : (
      subtitle
    );

  // The header does not scroll, so large text gets the full width to keep it to few lines.
  return (
    <View className="px-5 pb-3">
      <View className="min-h-[50px] flex-row items-center gap-3">
        {leading === 'back' && <BackButton isOverlay={isOverlay} />}
        {leading === 'account' && <AccountButton />}
        <View className="flex-1">
          {title !== undefined && (
            <Text
              role="heading"
              variant={isLargeText ? titleVariants.largeText : titleVariants.default}
              color={isOverlay ? 'white' : 'foreground'}
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
          {!isLargeText && subtitleElement}
        </View>
        {trailing}
      </View>
      {isLargeText && subtitleElement}
    </View>
  );
}
