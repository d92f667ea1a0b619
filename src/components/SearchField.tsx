import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareTextInput } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-control bg-surface pl-3.5 pr-1">
      <Icon name="search" color="secondary" />
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCapitalize="none"
        spellCheck={false}
        style={{ minHeight: 52 }}
      />
      {value !== '' && (
        <IconButton
          icon="closeCircle"
          label={t('common.clear')}
          background="none"
          color="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
