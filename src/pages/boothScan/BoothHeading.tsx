import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Decoration } from '../../components/Decoration';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** The heading of a sheet: `caption` above the company's name, and the booth number. */
export function BoothHeading({ booth, caption }: { booth: Schemas['Booth']; caption: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      role="heading"
      className={isLargeText ? 'items-start gap-1' : 'flex-row items-center gap-3'}
    >
      <Decoration>
        <Monogram name={booth.companyName} />
      </Decoration>
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        <Text variant="heading">{booth.companyName}</Text>
      </View>
      <Badge label={booth.boothNo} />
    </View>
  );
}
