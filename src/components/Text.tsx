import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

const VARIANTS = {
  display: { className: 'text-display font-extrabold tracking-[-0.5px]', maxScale: 1.4 },
  title: { className: 'text-title font-bold tracking-[-0.4px]', maxScale: 1.5 },
  heading: { className: 'text-heading font-bold tracking-[-0.2px]', maxScale: 1.8 },
  label: { className: 'text-label font-bold', maxScale: 2 },
  body: { className: 'text-body', maxScale: 2 },
  caption: { className: 'text-caption', maxScale: 2 },
  captionBold: { className: 'text-caption font-bold', maxScale: 2 },
  badge: { className: 'text-badge font-bold', maxScale: 2 },
  tab: { className: 'text-tab font-semibold', maxScale: 1.2 },
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Gives digits one width, for a number that changes. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  className = '',
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      className={`${VARIANTS[variant].className} ${className}`}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      style={[{ color: colors[color] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
