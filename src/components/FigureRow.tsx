import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { TONES } from '../theme/tokens';
import { Text } from './Text';

export interface Figure {
  value: string;
  label: string;
}

interface FigureRowProps {
  figures: Figure[];
  tone?: 'neutral' | 'warning';
}

/** Up to three labelled numbers on tiles. With large text, each takes a row of its own. */
export function FigureRow({ figures, tone = 'neutral' }: FigureRowProps) {
  const isLargeText = useIsLargeText();
  const { color, tintClassName } = TONES[tone];
  return (
    <View className={`gap-2 ${isLargeText ? 'flex-col' : 'flex-row'}`}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          className={`items-center rounded-control px-1 py-2.5 ${tintClassName} ${isLargeText ? '' : 'flex-1'}`}
        >
          <Text variant="heading" color={tone === 'neutral' ? 'foreground' : color} isTabular>
            {value}
          </Text>
          <Text variant="caption" color={color} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
