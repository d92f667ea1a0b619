import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { IconName } from '../theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';

interface SuccessMarkProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A mark that springs in, with a title and a sentence. The caller plays the haptic. */
export function SuccessMark({ icon, title, message }: SuccessMarkProps) {
  const scale = useSharedValue(0.4);
  useEffect(() => scale.set(withSpring(1, { duration: 500, dampingRatio: 0.55 })), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(title);

  return (
    <View className="items-center gap-2 py-4">
      <Animated.View style={animatedStyle}>
        <View className="rounded-full bg-success-tint p-4">
          <View className="h-24 w-24 items-center justify-center rounded-full bg-success">
            <Icon name={icon} size={46} color="on-accent" isFilled />
          </View>
        </View>
      </Animated.View>
      <Text role="heading" aria-live="polite" variant="display" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="secondary" className="px-4 text-center">
        {message}
      </Text>
    </View>
  );
}
