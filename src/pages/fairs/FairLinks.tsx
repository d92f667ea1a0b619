import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { ListRow, RowGroup } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CalendarRow } from './CalendarRow';
import { usePublishingNotice } from './usePublishingNotice';

/** The exhibitor list, the venue's address and the phone's calendar. */
export function FairLinks({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const publishingNotice = usePublishingNotice(fair);

  async function copyAddress(): Promise<void> {
    await setStringAsync(fair.venueAddress);
    showToast(t('fairs.addressCopied'));
  }

  return (
    <RowGroup>
      <ListRow
        icon="buildings"
        title={t('common.tabs.exhibitors')}
        subtitle={publishingNotice ?? t('exhibitors.companyCount', { count: fair.exhibitorCount })}
        onPress={() =>
          navigation.popTo('SeekerTabs', { screen: 'Exhibitors', params: { fairId: fair.id } })
        }
      />
      <ListRow
        icon="location"
        tone="teal"
        title={t('fairs.address')}
        subtitle={fair.venueAddress}
        trailing={
          <IconButton
            icon="copy"
            label={t('fairs.copyAddress')}
            background="field"
            onPress={copyAddress}
          />
        }
      />
      {fair.status !== 'cancelled' && <CalendarRow fair={fair} />}
    </RowGroup>
  );
}
