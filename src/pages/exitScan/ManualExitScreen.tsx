import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useServices } from '../../services/services';
import { GiftChoiceSkeleton } from '../points/GiftChoiceSkeleton';
import { ManualExitForm } from './ManualExitForm';

export function ManualExitScreen({ route }: ScreenProps<'ManualExit'>) {
  const { reservationId } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const query = api.useQuery(
    'get',
    '/reservations/{reservationId}/exit-preview',
    { params: { path: { reservationId } } },
    { gcTime: 0, meta: { invalidateOn: ['exit.changed'], isPersisted: false } },
  );

  return (
    <Screen header={<ScreenHeader leading="back" isCompact title={t('exitScan.manual.title')} />}>
      <QueryView query={query} skeleton={<GiftChoiceSkeleton />}>
        {(preview) => <ManualExitForm reservationId={reservationId} preview={preview} />}
      </QueryView>
    </Screen>
  );
}
