import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { BoothCodeCard } from './BoothCodeCard';
import { getBoothState } from './boothState';
import { ScanActivity } from './ScanActivity';

const INACTIVE_APPEARANCES = {
  unpublished: { icon: 'hourglass', tone: 'warning' },
  closed: { icon: 'calendarTick', tone: 'success' },
  cancelled: { icon: 'calendarRemove', tone: 'danger' },
} as const;

export function TodayBooth({ exhibit }: { exhibit: Schemas['CompanyExhibit'] }) {
  const { t } = useTranslation();
  const state = getBoothState(exhibit);

  return (
    <>
      {state === 'active' ? (
        <BoothCodeCard exhibit={exhibit} />
      ) : (
        <EmptyState
          {...INACTIVE_APPEARANCES[state]}
          title={t(`boothCode.${state}.title`)}
          message={t(`boothCode.${state}.message`)}
        />
      )}
      {(state === 'active' || exhibit.candidateCount > 0) && <ScanActivity exhibit={exhibit} />}
    </>
  );
}
