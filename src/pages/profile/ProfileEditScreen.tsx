import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ProfileForm } from './ProfileForm';

export function ProfileEditScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const handleSaved = useCallback(() => {
    showToast(t('profile.edit.saved'));
    navigation.goBack();
  }, [navigation, t]);

  return (
    <Screen
      header={<ScreenHeader title={t('profile.edit.title')} leading="back" />}
      offlineMessage={t('profile.offline')}
    >
      <ProfileForm
        privacyNote={t('profile.edit.privacyNote')}
        submitLabel={t('common.save')}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
