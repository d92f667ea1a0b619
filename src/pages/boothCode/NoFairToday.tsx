import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowGroup } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../i18n/useFormat';
import { FAIR_FORMAT_TONES } from '../../theme/tokens';

interface NoFairTodayProps {
  exhibits: Schemas['CompanyExhibit'][];
  today: string;
}

export function NoFairToday({ exhibits, today }: NoFairTodayProps) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const navigation = useAppNavigation();
  const upcomingExhibits = exhibits.filter(
    ({ fair }) => fair.date > today && fair.status !== 'cancelled',
  );
  const hasCandidates = exhibits.some(({ candidateCount }) => candidateCount > 0);
  const candidatesAction = {
    label: t('boothCode.noFair.viewCandidates'),
    onPress: () => navigation.navigate('RecruiterTabs', { screen: 'Candidates' }),
  };

  return (
    <>
      <EmptyState
        icon="qrCode"
        title={t('boothCode.noFair.title')}
        message={t('boothCode.noFair.message')}
        action={hasCandidates ? candidatesAction : undefined}
      />
      {upcomingExhibits.length > 0 && (
        <>
          <SectionTitle title={t('boothCode.noFair.upcoming')} />
          <RowGroup>
            {upcomingExhibits.map(({ fair, boothNo }) => (
              <ListRow
                key={fair.id}
                icon="calendar"
                tone={FAIR_FORMAT_TONES[fair.format]}
                title={formatFairLabel(fair)}
                subtitle={fair.venueName}
                value={<Badge label={boothNo} />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
