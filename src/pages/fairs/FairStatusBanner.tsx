import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { useFairStage } from './fairStage';

/** Explains why a fair cannot be reserved, and renders nothing otherwise. */
export function FairStatusBanner({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const stage = useFairStage(fair);

  if (fair.status === 'cancelled') {
    const message = t(
      fair.reservation ? 'fairs.banner.cancelledWithReservation' : 'fairs.banner.cancelled',
    );
    return <Banner tone="danger" icon="calendarRemove" message={message} />;
  }
  if (stage !== 'unavailable') return null;
  return <Banner icon="info" message={t('common.failures.fair_not_reservable')} />;
}
