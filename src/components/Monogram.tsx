import { View } from 'react-native';
import { getMonogram } from '../domain/monogram';
import { TONES, type Tone } from '../theme/tokens';
import { Text } from './Text';

const MONOGRAM_TONES = ['primary', 'teal', 'success', 'warning'] as const;

/** Returns the tone that `name` has on every screen. */
export function getMonogramTone(name: string): Tone {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return MONOGRAM_TONES[codeSum % MONOGRAM_TONES.length] ?? 'primary';
}

interface MonogramProps {
  name: string;
  size?: number;
  /** A company is a rounded square and a person is a circle. */
  shape?: 'square' | 'circle';
}

export function Monogram({ name, size = 48, shape = 'square' }: MonogramProps) {
  const { color, tintClassName } = TONES[getMonogramTone(name)];
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${tintClassName}`}
      style={{ width: size, height: size, borderRadius: size * (shape === 'circle' ? 0.5 : 0.3) }}
    >
      <Text
        variant={size > 56 ? 'title' : size >= 48 ? 'heading' : 'label'}
        color={color}
        allowFontScaling={false}
      >
        {getMonogram(name)}
      </Text>
    </View>
  );
}
