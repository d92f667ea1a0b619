import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const APPEARANCES = {
  notReserved: { icon: 'ticket', tone: 'primary' },
  reservationCancelled: { icon: 'ticket', tone: 'neutral' },
  fairCancelled: { icon: 'calendarRemove', tone: 'danger' },
  fairEnded: { icon: 'calendar', tone: 'neutral' },
} as const;

interface NoCodeViewProps {
  reason: keyof typeof APPEARANCES;
  /** Offers the way to this fair's details, where the seeker can reserve. */
  fairId?: string;
}

export function NoCodeView({ reason, fairId }: NoCodeViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = fairId
    ? { label: t('checkIn.viewFair'), onPress: () => navigation.popTo('FairDetail', { fairId }) }
    : { label: t('common.done'), onPress: navigation.popToTop };

  return (
    <ScrollContent>
      <EmptyState
        {...APPEARANCES[reason]}
        title={t(`checkIn.unavailable.${reason}.title`)}
        message={t(`checkIn.unavailable.${reason}.message`)}
        action={action}
      />
    </ScrollContent>
  );
}
