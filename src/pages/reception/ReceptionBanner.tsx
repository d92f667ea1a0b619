import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';

/** Warns before the next scan that no scan can succeed, and renders nothing otherwise. */
export function ReceptionBanner({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const today = useToday();

  if (!isOnline) return <Banner icon="offline" message={t('reception.offline')} />;
  if (fair.status === 'closed') return <Banner icon="lock" message={t('reception.closed')} />;
  if (fair.date === today) return null;
  return (
    <Banner icon="calendar" message={t('reception.notToday', { date: formatDate(fair.date) })} />
  );
}
