import { View } from 'react-native';
import { Text } from './Text';

export function SectionTitle({ title, detail }: { title: string; detail?: string }) {
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-3 px-1 pt-2">
      <Text role="heading" variant="captionBold" color="secondary" className="shrink">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondary" isTabular className="shrink">
          {detail}
        </Text>
      )}
    </View>
  );
}
