import { ICONS, type IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ name, size = 20, color = 'foreground', isFilled = false }: IconProps) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <Glyph
      size={size}
      color={colors[color]}
      variant={isFilled ? 'Bold' : 'Linear'}
      style={{ flexShrink: 0 }}
    />
  );
}
