import { View } from 'react-native';
import type { IconName } from '../theme/icons';
import { TONES, type Tone } from '../theme/tokens';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  return (
    <View
      className={`items-center justify-center ${TONES[tone].tintClassName}`}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon name={icon} size={size / 2} color={TONES[tone].color} />
    </View>
  );
}
