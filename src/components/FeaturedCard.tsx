import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { ICONS, type IconName } from '../theme/icons';
import { FEATURED_GRADIENTS } from '../theme/tokens';
import { RadialGlow } from './Backdrop';
import { Decoration } from './Decoration';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Perforation() {
  return (
    <View className="h-5 flex-row items-center">
      <View className="-ml-2.5 h-5 w-5 rounded-full bg-background" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke="white"
            strokeOpacity={0.4}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View className="-mr-2.5 h-5 w-5 rounded-full bg-background" />
    </View>
  );
}

export interface FeaturedAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

function FeaturedButton({ label, icon, onPress, color }: FeaturedAction & { color: string }) {
  const Glyph = ICONS[icon];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      containerClassName="mx-[18px] mt-2"
      className="min-h-[50px] flex-row items-center justify-center gap-2 rounded-control bg-white px-4 py-2"
    >
      <Decoration>
        <Glyph size={20} color={color} style={{ flexShrink: 0 }} />
      </Decoration>
      <Text variant="label" style={{ color }} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface FeaturedCardProps {
  tone: keyof typeof FEATURED_GRADIENTS;
  /** The button on the ticket's stub. */
  action?: FeaturedAction;
  /** Use white text and the `overlay` tone here. */
  children: ReactNode;
}

/** The ticket-shaped card at the top of Home and Points. */
export function FeaturedCard({ tone, action, children }: FeaturedCardProps) {
  const { start, end, highlight } = FEATURED_GRADIENTS[tone];
  return (
    <View className="overflow-hidden rounded-card py-[18px]">
      <LinearGradient
        colors={[start, end]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <RadialGlow color={highlight} opacity={0.7} x="100%" y="0%" radius="60%" />
      <View className="px-[18px]">{children}</View>
      {action && (
        <View className="mt-2">
          <Perforation />
          <FeaturedButton {...action} color={start} />
        </View>
      )}
    </View>
  );
}
