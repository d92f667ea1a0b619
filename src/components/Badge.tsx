import { View } from 'react-native';
import type { IconName } from '../theme/icons';
import { TONES, type Tone } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { color, tintClassName } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-icon px-2.5 py-1 ${tintClassName}`}
    >
      {icon && <Icon name={icon} size={13} color={color} isFilled />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }) {
  return (
    <View className="h-[18px] min-w-[18px] items-center justify-center rounded-full bg-counter px-1">
      <Text variant="tab" color="white" isTabular allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
