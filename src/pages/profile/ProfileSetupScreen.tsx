import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ProfileForm } from './ProfileForm';

/** The navigator replaces this screen with Home as soon as the user has a profile. */
export function ProfileSetupScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('profile.setup.title')}
          subtitle={t('profile.setup.subtitle')}
          leading="account"
        />
      }
      offlineMessage={t('profile.offline')}
    >
      <ProfileForm privacyNote={t('auth.privacyNote')} submitLabel={t('profile.setup.submit')} />
    </Screen>
  );
}
