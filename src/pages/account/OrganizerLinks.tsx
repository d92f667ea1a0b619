import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useServices } from '../../services/services';
import type { IconName } from '../../theme/icons';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  url: string;
}

function LinkRow({ url, ...rowProps }: LinkRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      tone="teal"
      trailing={<Icon name="externalLink" size={16} color="secondary" />}
      onPress={() =>
        Linking.openURL(url).catch(() => showToast(t('account.organizer.linkFailed'), 'error'))
      }
    />
  );
}

export function OrganizerLinks() {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const { data: organizer, error, refetch } = useServices().api.useQuery('get', '/organizer');

  if (organizer) {
    return (
      <RowGroup>
        <LinkRow
          icon="mail"
          title={t('account.organizer.contact')}
          subtitle={`${organizer.name}\n${organizer.email}`}
          url={`mailto:${organizer.email}`}
        />
        <LinkRow icon="document" title={t('account.organizer.terms')} url={organizer.termsUrl} />
        <LinkRow icon="shield" title={t('account.organizer.privacy')} url={organizer.privacyUrl} />
      </RowGroup>
    );
  }
  if (error) {
    return (
      <RowGroup>
        <ListRow
          icon="refresh"
          tone="warning"
          title={t('common.retry')}
          subtitle={getFailureMessage(error)}
          onPress={refetch}
        />
      </RowGroup>
    );
  }
  return (
    <Skeleton>
      <SkeletonRows count={3} />
    </Skeleton>
  );
}
