import { View } from 'react-native';
import type { IconName } from '../theme/icons';
import type { ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BACKGROUNDS = {
  surface: 'bg-surface',
  field: 'bg-field',
  overlay: 'bg-white/20',
  none: 'bg-transparent',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  background?: keyof typeof BACKGROUNDS;
  color?: ColorName;
  /** Makes the button a switch, whose icon is filled while this is true. */
  isOn?: boolean;
  hasDot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  background = 'surface',
  color = background === 'overlay' ? 'white' : 'foreground',
  isOn,
  hasDot = false,
}: IconButtonProps) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${BACKGROUNDS[background]}`}
    >
      <Icon name={icon} size={22} color={color} isFilled={isOn} />
      {hasDot && <View className="absolute right-2.5 top-2.5 h-2 w-2 rounded-full bg-counter" />}
    </Touchable>
  );
}
