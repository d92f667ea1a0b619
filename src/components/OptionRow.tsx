import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  /** A second line under the label. */
  description?: string;
  /** Short text at the end of the row, such as a result count. */
  detail?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  detail,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-[48px] flex-row items-center gap-3 rounded-chip px-3 py-2 ${isSelected ? 'bg-primary-tint' : 'bg-transparent'}`}
    >
      <View className="flex-1">
        <Text variant={isSelected ? 'label' : 'body'} color={isSelected ? 'primary' : 'foreground'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </View>
      {detail !== undefined && (
        <Text variant="caption" color="secondary" isTabular>
          {detail}
        </Text>
      )}
      {isSelected ? (
        <Icon name="check" size={24} color="primary" isFilled />
      ) : (
        <View className="m-0.5 h-5 w-5 rounded-full border-[1.5px] border-secondary" />
      )}
    </Touchable>
  );
}
