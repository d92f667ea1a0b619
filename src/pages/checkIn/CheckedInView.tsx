import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessMark } from '../../components/SuccessMark';
import { CHECK_IN_POINTS, getGiftProgress, INTERVIEW_POINTS } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getJapanTime } from '../../i18n/japanTime';
import { useFormat } from '../../i18n/useFormat';
import { ReservationHolder } from './ReservationHolder';

interface CheckedInViewProps {
  fair: Schemas['Fair'];
  reservationNumber: string;
  checkedInAt: string;
}

export function CheckedInView({ fair, reservationNumber, checkedInAt }: CheckedInViewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useAppNavigation();
  const award = t('checkIn.checkedIn.award', { points: CHECK_IN_POINTS });

  function openExhibitors(): void {
    navigation.popTo('SeekerTabs', { screen: 'Exhibitors', params: { fairId: fair.id } });
  }

  return (
    <>
      <ScrollContent>
        <SuccessMark
          icon="check"
          title={t('checkIn.checkedIn.title')}
          message={t('checkIn.checkedIn.message', { time: getJapanTime(checkedInAt) })}
        />
        <RowGroup>
          <ListRow
            leading={
              <ProgressRing fraction={getGiftProgress(fair.pointBalance).fraction} size={48}>
                <Icon name="gift" color="primary" isFilled />
              </ProgressRing>
            }
            title={t('checkIn.checkedIn.balance', { points: formatNumber(fair.pointBalance) })}
            subtitle={t('checkIn.checkedIn.balanceNote')}
            trailing={<Badge tone="success" label={award} />}
          />
          <ListRow
            leading={<IconTile icon="buildings" tone="teal" size={48} />}
            title={t('checkIn.checkedIn.findBooth')}
            subtitle={t('checkIn.interviewPoints', { points: INTERVIEW_POINTS })}
            onPress={openExhibitors}
          />
        </RowGroup>
        <Card>
          <ReservationHolder reservationNumber={reservationNumber} />
        </Card>
      </ScrollContent>
      <Footer>
        <Button
          icon="scan"
          label={t('common.tabs.scan')}
          onPress={() => navigation.replace('BoothScanner')}
        />
      </Footer>
    </>
  );
}
