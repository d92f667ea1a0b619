import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow, RowGroup } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { CHECK_IN_POINTS, INTERVIEW_POINTS, POINTS_PER_GIFT } from '../../domain/points';

export function EarningGuide() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('points.guide.title')} />
      <RowGroup>
        <ListRow
          icon="ticket"
          tone="teal"
          title={t('points.guide.checkIn')}
          subtitle={t('points.guide.checkInDetail')}
          value={<Badge tone="success" label={`+${CHECK_IN_POINTS}`} />}
        />
        <ListRow
          icon="buildings"
          tone="success"
          title={t('points.guide.interview')}
          subtitle={t('points.guide.interviewDetail')}
          value={<Badge tone="success" label={`+${INTERVIEW_POINTS}`} />}
        />
        <ListRow
          icon="gift"
          title={t('points.guide.gift')}
          subtitle={t('points.guide.giftDetail', { points: POINTS_PER_GIFT })}
        />
      </RowGroup>
    </>
  );
}

export function LapseRule() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondary" className="px-1.5">
      {t('points.lapseRule', { points: POINTS_PER_GIFT })}
    </Text>
  );
}
