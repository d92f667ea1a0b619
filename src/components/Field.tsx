import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldMessageProps {
  message?: string;
  isError: boolean;
  counter?: ReactNode;
}

/** An error or hint beside a length counter, or above it with large text. */
export function FieldMessage({ message, isError, counter }: FieldMessageProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap justify-end gap-x-3">
      <Text
        variant="caption"
        color={isError ? 'danger' : 'secondary'}
        aria-live="polite"
        className={isLargeText && message ? 'w-full' : 'flex-1'}
      >
        {message}
      </Text>
      {counter}
    </View>
  );
}

/** The label above a form control, and the error or hint and the counter below it. */
export function Field({
  label,
  error,
  hint,
  isOptional = false,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionBold" color="secondary" className="shrink">
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="secondary">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {(message !== undefined || counter !== undefined) && (
        <FieldMessage message={message} isError={Boolean(error)} counter={counter} />
      )}
    </View>
  );
}
