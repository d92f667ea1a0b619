import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  /** Styles the visible box. */
  className?: string;
  /** Positions the control in its parent, for example `flex-1` or `self-start`. */
  containerClassName?: string;
}

/** The base of every control. Do not nest two: a screen reader cannot reach the inner one. */
export function Touchable({
  children,
  className = '',
  containerClassName = '',
  role = 'button',
  ...props
}: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // nativewind drops className on an animated view, so the styled box is a separate view.
  return (
    <Pressable
      role={role}
      className={containerClassName}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 80 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 140 }))}
      {...props}
    >
      <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>
        <View className={`grow ${className}`}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
