import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { ResultHeading } from '../reception/ResultHeading';

interface ExitCardProps extends ComponentProps<typeof ResultHeading> {
  message?: string;
  children: ReactNode;
}

/** A result in its colour, above the details and actions in `children`. */
export function ExitCard({ message, children, ...headingProps }: ExitCardProps) {
  const { background, text } = headingProps.signals.colors;
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <View className="gap-1.5 px-4 py-3.5" style={{ backgroundColor: background }}>
        <ResultHeading {...headingProps} />
        {message !== undefined && <Text color={text}>{message}</Text>}
      </View>
      <View className="gap-3 p-4">{children}</View>
    </View>
  );
}
