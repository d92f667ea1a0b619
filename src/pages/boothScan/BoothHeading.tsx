import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';

/** The heading of a sheet: `caption` above the company's name, and the booth number. */
export function BoothHeading({ booth, caption }: { booth: Schemas['Booth']; caption: string }) {
  return (
    <View accessible role="heading" className="flex-row items-center gap-3">
      <Monogram name={booth.companyName} />
      <View className="flex-1">
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        <Text variant="heading">{booth.companyName}</Text>
      </View>
      <Badge label={booth.boothNo} />
    </View>
  );
}
