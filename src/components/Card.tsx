import { View, type ViewProps } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

const CARD_CLASS_NAME = 'rounded-card bg-surface p-4';

export function Card({ className = '', ...props }: ViewProps) {
  return <View className={`${CARD_CLASS_NAME} ${className}`} {...props} />;
}

export function TouchableCard({ className = '', ...props }: TouchableProps) {
  return <Touchable className={`${CARD_CLASS_NAME} ${className}`} {...props} />;
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
