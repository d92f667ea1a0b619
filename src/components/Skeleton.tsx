import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

/** One grey shape of a skeleton. `className` gives its size and radius. */
export function SkeletonShape({ className }: { className: string }) {
  return <View className={`bg-border ${className}`} />;
}

/** `count` cards with the shape of a list row. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  return Array.from({ length: count }, (_value, index) => (
    <Card key={index} className="flex-row items-center gap-3">
      <SkeletonShape className="h-12 w-12 rounded-chip" />
      <View className="flex-1 gap-2">
        <SkeletonShape className="h-4 w-3/5 rounded-full" />
        <SkeletonShape className="h-3 w-4/5 rounded-full" />
      </View>
    </Card>
  ));
}

export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}
