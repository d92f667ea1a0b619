import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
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
      <View className="flex-row justify-between gap-3">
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
        <View className="flex-row justify-between gap-3">
          <Text
            variant="caption"
            color={error ? 'danger' : 'secondary'}
            aria-live="polite"
            className="flex-1"
          >
            {message}
          </Text>
          {counter}
        </View>
      )}
    </View>
  );
}
