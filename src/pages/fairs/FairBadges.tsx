import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge, type BadgeProps } from '../../components/Badge';
import { FAIR_FORMAT_TONES } from '../../theme/tokens';
import { useFairStage, type FairStage } from './fairStage';

const STATUS_STYLES = {
  notReserved: { tone: 'neutral' },
  reserved: { tone: 'success', icon: 'check' },
  checkedIn: { tone: 'success', icon: 'check' },
  unavailable: { tone: 'neutral' },
  cancelled: { tone: 'danger', icon: 'closeCircle' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

const STATUS_BY_STAGE: Record<FairStage, keyof typeof STATUS_STYLES> = {
  reserve: 'notReserved',
  countdown: 'reserved',
  checkIn: 'reserved',
  scanBooths: 'checkedIn',
  collectGifts: 'checkedIn',
  finished: 'checkedIn',
  unavailable: 'unavailable',
  cancelled: 'cancelled',
};

/** The fair's format and the seeker's reservation status, for a wrapping row. */
export function FairBadges({ fair, isOverlay }: { fair: Schemas['Fair']; isOverlay?: boolean }) {
  const { t } = useTranslation();
  const stage = useFairStage(fair);
  const status = fair.status === 'cancelled' ? 'cancelled' : STATUS_BY_STAGE[stage];
  const { tone, icon }: Omit<BadgeProps, 'label'> = STATUS_STYLES[status];

  return (
    <>
      <Badge
        label={t(`enums.fairFormat.${fair.format}`)}
        tone={isOverlay ? 'overlay' : FAIR_FORMAT_TONES[fair.format]}
      />
      <Badge label={t(`fairs.status.${status}`)} icon={icon} tone={isOverlay ? 'overlay' : tone} />
    </>
  );
}
