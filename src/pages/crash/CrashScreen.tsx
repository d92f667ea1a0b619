import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';

export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const { queryClient, persister } = useServices();

  // This is a separate action because the cache is all that an offline user has.
  async function restartWithoutCache(): Promise<void> {
    queryClient.clear();
    await persister.removeClient();
    onRestart();
  }

  return (
    <Screen offlineMessage={null}>
      <ScrollContent isCentered>
        <View className="gap-3 pb-3">
          <IconTile icon="warning" size={72} />
          <Text role="heading" variant="title" className="mt-2">
            {t('account.crash.title')}
          </Text>
          <Text color="secondary">{t('account.crash.message')}</Text>
        </View>
        <Card className="mb-2 gap-3">
          <Button icon="refresh" label={t('account.crash.restart')} onPress={onRestart} />
          <Button
            variant="secondary"
            label={t('account.crash.reload')}
            onPress={restartWithoutCache}
          />
        </Card>
        <Note icon="info" message={t('account.crash.reloadNote')} />
      </ScrollContent>
    </Screen>
  );
}
