import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Decoration } from '../../components/Decoration';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { countUnitsByBrand } from '../../domain/points';

/** Lists the chosen brands, each with its number of units. */
export function BrandSummary({ brands }: { brands: Schemas['GiftBrand'][] }) {
  if (brands.length === 0) return null;
  return (
    <View className="gap-2 rounded-control bg-field p-3">
      {countUnitsByBrand(brands).map(({ brand, unitCount }) => (
        <View key={brand.id} accessible className="flex-row items-center gap-3">
          <Decoration>
            <Monogram name={brand.name} size={30} />
          </Decoration>
          <Text className="flex-1">{brand.name}</Text>
          <Text variant="label" isTabular>
            × {unitCount}
          </Text>
        </View>
      ))}
    </View>
  );
}
