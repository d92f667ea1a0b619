import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { BrandSelection } from './useBrandSelection';

const MIN_TWO_COLUMN_WIDTH = 360;

interface BrandOptionProps {
  name: string;
  isSelected: boolean;
  onPress(): void;
}

function BrandOption({ name, isSelected, onPress }: BrandOptionProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <Touchable
      isStretched
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      containerClassName={`p-1 ${hasTwoColumns ? 'w-1/2' : 'w-full'}`}
      className={`min-h-[54px] flex-row items-center gap-2 rounded-control border-2 px-2 py-1.5 ${isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface'}`}
    >
      {isSelected ? (
        <Icon name="check" size={32} color="primary" isFilled />
      ) : (
        <Monogram name={name} size={32} />
      )}
      <Text variant="captionBold" color={isSelected ? 'primary' : 'foreground'} className="flex-1">
        {name}
      </Text>
    </Touchable>
  );
}

/** One card per gift unit, each with a choice among the active brands. */
export function BrandPicker({ selection }: { selection: BrandSelection }) {
  const { t } = useTranslation();
  const { unitBrands, activeBrands, selectBrand } = selection;

  return unitBrands.map((selectedBrand, unitIndex) => {
    const title = t('points.exit.giftNumber', { number: unitIndex + 1 });
    return (
      <Card key={unitIndex} className="gap-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="label">
            {title}
          </Text>
          {!selectedBrand && (
            <Text variant="caption" color="secondary">
              {t('points.exit.chooseBrand')}
            </Text>
          )}
        </View>
        <View role="radiogroup" aria-label={title} className="-m-1 flex-row flex-wrap">
          {activeBrands.map(({ id, name }) => (
            <BrandOption
              key={id}
              name={name}
              isSelected={id === selectedBrand?.id}
              onPress={() => selectBrand(unitIndex, id)}
            />
          ))}
        </View>
      </Card>
    );
  });
}
