import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { getJapanDate } from '../../i18n/japanTime';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';
import { useBlockMutation } from '../chat/useBlockMutation';
import { CONVERSATION_EVENTS } from '../chat/useConversations';

function BlockedCompanyCard({ company }: { company: Schemas['BlockedCompany'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const blocking = useBlockMutation(company.conversationId);
  const date = formatDate(getJapanDate(company.blockedAt), 'withYear');

  return (
    <Card className="pt-1">
      <ListRow
        leading={<Monogram name={company.companyName} />}
        title={company.companyName}
        subtitle={t('chat.blockedCompanies.blockedOn', { date })}
      />
      <Button
        label={t('chat.block.unblock')}
        variant="secondary"
        isCompact
        isBusy={blocking.isPending}
        onPress={() => blocking.mutate(false)}
      />
    </Card>
  );
}

export function BlockedCompaniesScreen() {
  const { t } = useTranslation();
  const query = useServices().api.useQuery('get', '/me/blocked-companies', undefined, {
    meta: { invalidateOn: CONVERSATION_EVENTS },
  });

  return (
    <Screen header={<ScreenHeader title={t('chat.blockedCompanies.title')} leading="back" />}>
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            {items.map((company) => (
              <BlockedCompanyCard key={company.conversationId} company={company} />
            ))}
            {items.length > 0 ? (
              <Note icon="info" message={t('chat.blockedCompanies.note')} />
            ) : (
              <EmptyState
                icon="block"
                title={t('chat.blockedCompanies.emptyTitle')}
                message={t('chat.blockedCompanies.emptyMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
