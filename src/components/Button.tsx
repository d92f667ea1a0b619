import { ActivityIndicator } from 'react-native';
import type { IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-accent' },
  /** On a card, a sheet or a footer. */
  secondary: { className: 'bg-field', color: 'foreground' },
  /** Directly on the screen's background. */
  surface: { className: 'bg-surface', color: 'foreground' },
  danger: { className: 'bg-danger', color: 'on-accent' },
  dangerTint: { className: 'bg-danger-tint', color: 'danger' },
  link: { className: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps extends Pick<TouchableProps, 'containerClassName' | 'isStretched'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  ...layoutProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { className, color } = VARIANTS[variant];
  const sizeClassName = isCompact ? 'min-h-[44px] rounded-chip' : 'min-h-[54px] rounded-control';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      {...layoutProps}
      className={`flex-row items-center justify-center gap-2 px-4 py-2 ${sizeClassName} ${className} ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && (
        <Decoration>
          <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
        </Decoration>
      )}
      <Text
        variant={isCompact ? 'captionBold' : 'label'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
