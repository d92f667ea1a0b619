import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useFairs } from '../../hooks/useFairs';

/** Replaces a staff tab while the fairs are loading, have failed to load or do not exist. */
export function NoFairScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const fairsQuery = useFairs();
  return (
    <Screen header={<ScreenHeader leading="account" title={title} />}>
      <QueryView query={fairsQuery}>
        {() => (
          <ScrollContent onRefresh={fairsQuery.refetch}>
            <EmptyState
              icon="calendar"
              title={t('reception.noFairs.title')}
              message={t('reception.noFairs.message')}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
