import { useTranslation } from 'react-i18next';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { RowGroup } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows } from '../../components/Skeleton';
import { useServices } from '../../services/services';
import { PasskeyFailureBanner } from './PasskeyFailureBanner';
import { PasskeyRow } from './PasskeyRow';
import { usePasskeyRegistration } from './usePasskeys';

function RegistrationFooter() {
  const { t } = useTranslation();
  const registration = usePasskeyRegistration();
  return (
    <Footer>
      <PasskeyFailureBanner mutation={registration} />
      <Button
        icon="passkey"
        label={t('passkeys.add')}
        isBusy={registration.isPending}
        onPress={registration.mutate}
      />
    </Footer>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const passkeysQuery = api.useQuery('get', '/me/passkeys');
  const isSupported = device.passkeys.isSupported();

  return (
    <Screen
      header={
        <ScreenHeader title={t('passkeys.title')} subtitle={t('passkeys.summary')} leading="back" />
      }
    >
      <QueryView query={passkeysQuery} skeleton={<SkeletonRows count={2} />}>
        {({ items }) => (
          <ScrollContent onRefresh={passkeysQuery.refetch}>
            {items.length === 0 ? (
              <EmptyState
                icon="passkey"
                title={t('passkeys.empty.title')}
                message={t('passkeys.empty.message')}
              />
            ) : (
              <RowGroup>
                {items.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </RowGroup>
            )}
            {isSupported ? (
              <Note message={t('passkeys.privacyNote')} />
            ) : (
              <Note icon="info" message={t('passkeys.unsupportedNote')} />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {isSupported && passkeysQuery.data && <RegistrationFooter />}
    </Screen>
  );
}
