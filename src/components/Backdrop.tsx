import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

interface RadialGlowProps {
  color: string;
  opacity: number;
  /** The centre, as percentages of the parent's size. */
  x: `${number}%`;
  y: `${number}%`;
  radius: `${number}%`;
}

/** Fills its parent with one radial gradient that fades to transparent. */
export function RadialGlow({ color, opacity, x, y, radius }: RadialGlowProps) {
  const id = useId().replace(/\W/g, '');
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx={x} cy={y} fx={x} fy={y} r={radius}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.4} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

export function Backdrop() {
  const { colors } = useTheme();
  return (
    <>
      <View className="absolute inset-x-0 top-0 h-3/5">
        <RadialGlow color={colors.glow} opacity={0.38} x="85%" y="6%" radius="90%" />
      </View>
      <View className="absolute inset-x-0 bottom-0 h-3/4">
        <RadialGlow color={colors.glow} opacity={0.2} x="15%" y="80%" radius="78%" />
      </View>
    </>
  );
}
