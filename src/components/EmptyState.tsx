import { View } from 'react-native';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Card>
      <View className="items-center gap-2 px-2 py-6">
        <IconTile icon={icon} tone={tone} size={64} />
        <Text role="heading" variant="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}
