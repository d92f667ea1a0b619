import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { IconName } from '../theme/icons';
import { SCREEN_PADDING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a sheet instead of toggling. */
  hasMenu?: boolean;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
  role = 'checkbox',
}: ChipProps) {
  const color = isSelected ? 'primary' : 'foreground';
  return (
    <Touchable
      role={hasMenu ? 'button' : role}
      aria-label={label}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={() => onPress()}
      containerClassName="max-w-full py-1"
      className={`min-h-[36px] flex-row items-center gap-1.5 rounded-chip border px-3 py-1 ${isSelected ? 'border-primary bg-primary-tint' : 'border-surface bg-surface'}`}
    >
      {icon && <Icon name={icon} size={16} color={color} isFilled={isSelected} />}
      <Text variant="captionBold" color={color} className="shrink">
        {label}
      </Text>
      {hasMenu && <Icon name="chevronDown" size={14} color={color} />}
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. Place it inside the screen's padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_PADDING, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}
