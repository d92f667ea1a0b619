import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';
import { PasskeyFailureBanner } from './PasskeyFailureBanner';
import { usePasskeyRegistration } from './usePasskeys';

function OfferSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const registration = usePasskeyRegistration(onClose);

  return (
    <Sheet onClose={onClose}>
      <View className="items-center gap-2 pb-3 pt-1">
        <IconTile icon="passkey" size={72} />
        <Text role="heading" variant="heading" className="mt-2 text-center">
          {t('passkeys.offer.title')}
        </Text>
        <Text color="secondary" className="text-center">
          {t('passkeys.offer.message')}
        </Text>
      </View>
      <PasskeyFailureBanner mutation={registration} />
      <Button
        label={t('passkeys.add')}
        isBusy={registration.isPending}
        onPress={registration.mutate}
      />
      <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}

/** Offers a passkey once in each session that began with a sign-in code. */
export function PasskeyOffer() {
  const { device, preferences, session } = useServices();
  const { hasOfferedPasskey } = preferences;
  const { role, profile } = useUser();
  const hasOffered = useStoreValue(hasOfferedPasskey);

  // The next user of this phone gets an offer too.
  useEffect(
    () =>
      session.token.subscribe(() => {
        if (session.token.getValue() === null) hasOfferedPasskey.setValue(false);
      }),
    [session, hasOfferedPasskey],
  );

  const needsProfile = role === 'seeker' && profile === null;
  if (hasOffered || needsProfile || !device.passkeys.isSupported()) return null;
  return <OfferSheet onClose={() => hasOfferedPasskey.setValue(true)} />;
}
