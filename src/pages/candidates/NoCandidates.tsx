import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NoCandidates({ isFairToday }: { isFairToday: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const boothCodeAction = {
    label: t('candidates.empty.showBoothCode'),
    onPress: () => navigation.navigate('RecruiterTabs', { screen: 'BoothCode' }),
  };

  return (
    <EmptyState
      icon="users"
      title={t('candidates.empty.title')}
      message={t('candidates.empty.message')}
      action={isFairToday ? boothCodeAction : undefined}
    />
  );
}
