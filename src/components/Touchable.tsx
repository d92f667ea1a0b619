import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  /** Styles and sizes the visible box. */
  className?: string;
  /** Positions the control in its parent, for example `flex-1` or `self-start`. */
  containerClassName?: string;
  /**
   * Fills the height of a row that stretches its children. Under any other alignment, Yoga lets
   * such a control take all available height, which a browser does not.
   */
  isStretched?: boolean;
}

/** The base of every control. Do not nest two: a screen reader cannot reach the inner one. */
export function Touchable({
  children,
  className = '',
  containerClassName = '',
  isStretched = false,
  role = 'button',
  ...props
}: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const growStyle = { flexGrow: isStretched ? 1 : 0 };

  // nativewind drops className on an animated view, so the styled box is a separate view.
  return (
    <Pressable
      role={role}
      className={containerClassName}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 80 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 140 }))}
      {...props}
    >
      <Animated.View style={[growStyle, animatedStyle]}>
        <View className={className} style={growStyle}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
