import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLocalChatData } from './useLocalChatData';

interface RefusalActionsProps {
  clientId: string;
  refusalCode: Schemas['ErrorCode'];
}

export function RefusalActions({ clientId, refusalCode }: RefusalActionsProps) {
  const { t } = useTranslation();
  const { outbox } = useLocalChatData();
  return (
    <View className="-mt-2.5 items-end gap-2 px-5 pb-3">
      <Text variant="caption" color="secondary" aria-live="polite" className="px-2 text-right">
        {t(`common.failures.${refusalCode}`)}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          label={t('chat.message.delete')}
          icon="trash"
          variant="surface"
          isCompact
          onPress={() => outbox.deleteMessage(clientId)}
        />
        <Button
          label={t('common.retry')}
          icon="refresh"
          isCompact
          onPress={() => outbox.retryMessage(clientId)}
        />
      </View>
    </View>
  );
}
