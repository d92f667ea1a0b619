import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';

export function MessageSheet({ body, onClose }: { body: string; onClose(): void }) {
  const { t } = useTranslation();

  async function copyText(): Promise<void> {
    await setStringAsync(body);
    showToast(t('common.copied'));
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <View className="rounded-control bg-field px-3.5 py-3">
        <Text numberOfLines={6}>{body}</Text>
      </View>
      <Button label={t('chat.message.copy')} icon="copy" onPress={copyText} />
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
