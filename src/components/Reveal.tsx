import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Fades and raises its content once. Reanimated skips the motion when the system reduces it. */
export function Reveal({ children, style }: { children: ReactNode; style?: ViewStyle }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 240 })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 10 }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
