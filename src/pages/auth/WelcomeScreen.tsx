import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Note } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { PasskeySignIn } from '../passkeys/PasskeySignIn';
import { EmailForm } from './EmailForm';

export function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen offlineMessage={null}>
      <ScrollContent isCentered>
        <View className="gap-3 pb-5">
          <Logo />
          <Text role="heading" variant="display" className="mt-3">
            {t('auth.headline')}
          </Text>
          <Text color="secondary">{t('auth.introduction')}</Text>
        </View>
        <Card className="mb-2 gap-3">
          <EmailForm />
          <PasskeySignIn />
        </Card>
        <Note message={t('auth.privacyNote')} />
      </ScrollContent>
    </Screen>
  );
}
