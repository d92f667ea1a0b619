import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { FairSwitcher } from '../../components/FairSwitcher';
import { useToday } from '../../hooks/useServerTime';
import { countDaysBetween } from '../../i18n/japanTime';
import { useFairStage } from '../fairs/fairStage';

interface HomeSubtitleProps {
  fair: Schemas['Fair'];
  fairs: Schemas['Fair'][];
  onSelect(fairId: string): void;
}

/** Names the seeker's stage at `fair`, and switches between fairs that share its date. */
export function HomeSubtitle({ fair, fairs, onSelect }: HomeSubtitleProps) {
  const { t } = useTranslation();
  const stage = useFairStage(fair);
  const dayCount = countDaysBetween(useToday(), fair.date);

  return (
    <FairSwitcher
      fairs={fairs.filter(({ date, status }) => date === fair.date && status !== 'cancelled')}
      selectedFairId={fair.id}
      label={
        stage === 'countdown' ? t('home.countdown', { count: dayCount }) : t(`home.stages.${stage}`)
      }
      onSelect={onSelect}
    />
  );
}
