import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessMark } from '../../components/SuccessMark';
import { CHECK_IN_POINTS, INTERVIEW_POINTS } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getJapanTime } from '../../i18n/japanTime';
import { AwardRow, GIFT_RING_SIZE } from '../points/GiftProgress';
import { ReservationHolder } from './ReservationHolder';

interface CheckedInViewProps {
  fair: Schemas['Fair'];
  reservationNumber: string;
  checkedInAt: string;
}

export function CheckedInView({ fair, reservationNumber, checkedInAt }: CheckedInViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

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
          <AwardRow balance={fair.pointBalance} awardedPoints={CHECK_IN_POINTS} />
          <ListRow
            leading={<IconTile icon="buildings" tone="teal" size={GIFT_RING_SIZE} />}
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
