import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';
import { PasskeyFailureBanner } from './PasskeyFailureBanner';
import { usePasskeySignIn } from './usePasskeys';

export function PasskeySignIn() {
  const { t } = useTranslation();
  const { passkeys } = useServices().device;
  const signIn = usePasskeySignIn();
  if (!passkeys.isSupported()) return null;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption" color="secondary">
          {t('passkeys.or')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <PasskeyFailureBanner mutation={signIn} />
      <Button
        variant="secondary"
        icon="passkey"
        label={t('passkeys.signIn')}
        isBusy={signIn.isPending}
        onPress={signIn.mutate}
      />
    </>
  );
}
