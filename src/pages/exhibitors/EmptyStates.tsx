import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import type { ExhibitorSearch } from './useExhibitorSearch';

/** Explains why a fair has no visible exhibit: its window has not opened, or none is published. */
export function NoExhibitsState({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const reason = useToday() < fair.exhibitorPublishFrom ? 'beforeWindow' : 'nonePublished';

  return (
    <EmptyState
      icon={reason === 'beforeWindow' ? 'calendar' : 'buildings'}
      title={t(`exhibitors.empty.${reason}.title`, {
        date: formatDate(fair.exhibitorPublishFrom, 'short'),
      })}
      message={t(`exhibitors.empty.${reason}.message`)}
      action={{
        label: t('exhibitors.empty.openFair'),
        variant: 'secondary',
        onPress: () => navigation.navigate('FairDetail', { fairId: fair.id }),
      }}
    />
  );
}

export function NoResultsState({ search }: { search: ExhibitorSearch }) {
  const { t } = useTranslation();
  const reason =
    search.appliedFilters.isSaved && !search.hasSavedExhibitor ? 'noneSaved' : 'noResults';

  return (
    <EmptyState
      icon={reason === 'noneSaved' ? 'heart' : 'search'}
      title={t(`exhibitors.empty.${reason}.title`)}
      message={t(`exhibitors.empty.${reason}.message`)}
      action={{
        label: t('exhibitors.empty.showAll'),
        variant: 'secondary',
        onPress: search.clearFilters,
      }}
    />
  );
}
