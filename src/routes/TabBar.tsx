import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CountBadge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useBottomMargin } from '../hooks/useBottomInset';
import type { IconName } from '../theme/icons';
import { TAB_BAR_HEIGHT } from '../theme/tokens';

export function createTabOptions(
  title: string,
  icon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={22} color={focused ? 'white' : 'tab-inactive'} isFilled={focused} />
    ),
  };
}

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ options, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { title: label = '', tabBarIcon, tabBarBadge } = options;
  const badgeCount = Number(tabBarBadge);

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('common.tabs.withCount', { label, badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      containerClassName="flex-1"
      isStretched
      className="items-center justify-center gap-0.5"
    >
      {tabBarIcon?.({ focused: isSelected, color: '', size: 22 })}
      <Text
        variant="tab"
        color={isSelected ? 'white' : 'tab-inactive'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="tracking-[-0.3px]"
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-0.5 ml-1">
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

function SelectionIndicator({ index, width }: { index: number; width: number }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(index * width, { duration: 220 }) }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0, width }, animatedStyle]}>
      <View className="flex-1 rounded-full bg-white/20" />
    </Animated.View>
  );
}

/** The floating tab bar. `accessory` is a separate button at its end. */
export function TabBar({
  state,
  descriptors,
  navigation,
  accessory,
}: BottomTabBarProps & { accessory?: ReactNode }) {
  const [rowWidth, setRowWidth] = useState(0);

  return (
    <View
      className="absolute inset-x-4 flex-row items-center gap-2.5 max-[359px]:inset-x-2 max-[359px]:gap-1.5"
      style={{ bottom: useBottomMargin() }}
    >
      <View
        className="flex-1 rounded-full bg-tab-bar p-1.5 max-[359px]:p-1"
        style={{ height: TAB_BAR_HEIGHT, boxShadow: '0 8px 20px rgba(28, 25, 23, 0.22)' }}
      >
        <View
          role="tablist"
          className="flex-1 flex-row"
          onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        >
          <SelectionIndicator index={state.index} width={rowWidth / state.routes.length} />
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              options={descriptors[route.key]?.options ?? {}}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </View>
      </View>
      {accessory}
    </View>
  );
}
