import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';
import { PALETTES, type ColorScheme } from '../../theme/tokens';

const THEME_OPTIONS = [
  { preference: 'light', schemes: ['light'] },
  { preference: 'dark', schemes: ['dark'] },
  { preference: 'system', schemes: ['light', 'dark'] },
] as const;

/** A miniature of Home in the colours of `scheme`. */
function SchemePreview({ scheme }: { scheme: ColorScheme }) {
  const { background, border, primary, 'tab-bar': tabBar } = PALETTES[scheme];
  return (
    <View className="flex-1 gap-1.5 p-2" style={{ backgroundColor: background }}>
      <View className="h-6 rounded-md" style={{ backgroundColor: primary }} />
      <View className="flex-1 rounded-md" style={{ backgroundColor: border }} />
      <View className="h-2 rounded-full" style={{ backgroundColor: tabBar }} />
    </View>
  );
}

export function ThemePicker() {
  const { t } = useTranslation();
  const { theme } = useServices().preferences;
  const selectedPreference = useStoreValue(theme);
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <Card role="radiogroup" aria-label={t('account.theme.title')}>
        {THEME_OPTIONS.map(({ preference }) => (
          <OptionRow
            key={preference}
            label={t(`account.theme.${preference}`)}
            isSelected={preference === selectedPreference}
            onPress={() => theme.setValue(preference)}
          />
        ))}
      </Card>
    );
  }
  return (
    <Card role="radiogroup" aria-label={t('account.theme.title')} className="flex-row gap-2">
      {THEME_OPTIONS.map(({ preference, schemes }) => {
        const isSelected = preference === selectedPreference;
        return (
          <Touchable
            key={preference}
            role="radio"
            aria-checked={isSelected}
            onPress={() => theme.setValue(preference)}
            containerClassName="flex-1"
            className="gap-2"
          >
            <View
              className={`rounded-control border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-border'}`}
            >
              <View className="h-[76px] flex-row overflow-hidden rounded-icon">
                {schemes.map((scheme) => (
                  <SchemePreview key={scheme} scheme={scheme} />
                ))}
              </View>
            </View>
            <View className="flex-row flex-wrap items-center justify-center gap-1">
              {isSelected && <Icon name="check" size={16} color="primary" isFilled />}
              <Text variant="captionBold" color={isSelected ? 'primary' : 'secondary'}>
                {t(`account.theme.${preference}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}
