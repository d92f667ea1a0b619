import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';

interface FilterSheetHeaderProps {
  title: string;
  resultCount: number;
  onClose(): void;
}

/** The closing button is above the options, because they can be taller than the screen. */
export function FilterSheetHeader({ title, resultCount, onClose }: FilterSheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Button
        label={t('exhibitors.filters.show', { count: resultCount })}
        isCompact
        onPress={onClose}
      />
    </View>
  );
}
