import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/ListRow';
import { Scanner } from '../../components/scanner/Scanner';
import { AttendeeSheet } from '../attendees/AttendeeSheet';
import { useAttendeeCounts } from '../attendees/useAttendeeCounts';
import { NoFairScreen } from './NoFairScreen';
import { RecentScansSheet } from './RecentScansSheet';
import { ReceptionBanner } from './ReceptionBanner';
import { ReceptionFairSwitcher } from './ReceptionFairSwitcher';
import { ScanResultCard } from './ScanResultCard';
import { ScanRow } from './ScanRow';
import { getOwnAttendee, getScanState, type Scan } from './scans';
import { SCAN_SIGNALS } from './scanSignals';
import { useReceptionFair } from './useReceptionFair';
import { useScans } from './useScans';

function ReceptionScanner({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const { scans, submitScan, retryScan, amendScan } = useScans(fair.id);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const [openScan, setOpenScan] = useState<Scan>();
  const [latestScan, previousScan] = scans;
  const latestState = latestScan && getScanState(latestScan);
  const openAttendee = openScan && getOwnAttendee(openScan);

  function openDetails(scan: Scan): void {
    setIsHistoryOpen(false);
    setOpenScan(scan);
  }

  return (
    <>
      <Scanner
        leading="account"
        title={t('reception.title')}
        subtitle={<ReceptionFairSwitcher fair={fair} />}
        hint={latestScan ? undefined : t('reception.hint')}
        frameTone={latestState && SCAN_SIGNALS[latestState].tone}
        isPaused={isHistoryOpen || openScan !== undefined}
        onScan={(token) => submitScan({ token })}
      >
        {latestState !== 'failed' && <ReceptionBanner fair={fair} />}
        {latestScan && (
          <ScanResultCard
            scan={latestScan}
            onRetry={() => retryScan(latestScan)}
            onCheckInManually={(reservationId) => submitScan({ reservationId })}
            onOpenDetails={() => openDetails(latestScan)}
          />
        )}
        {previousScan && (
          <RowGroup>
            <ScanRow
              scan={previousScan}
              trailing={
                <IconButton
                  icon="document"
                  label={t('reception.recentScans')}
                  background="field"
                  onPress={() => setIsHistoryOpen(true)}
                />
              }
            />
          </RowGroup>
        )}
      </Scanner>
      {isHistoryOpen && (
        <RecentScansSheet
          scans={scans}
          onRetry={retryScan}
          onOpenDetails={openDetails}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
      {openAttendee && (
        <AttendeeSheet
          fairId={openScan.fairId}
          attendee={openAttendee}
          onChange={(attendee) => amendScan(openScan, attendee)}
          onClose={() => setOpenScan(undefined)}
        />
      )}
    </>
  );
}

export function ReceptionScreen() {
  const { t } = useTranslation();
  const { fair, earlyFairId } = useReceptionFair();
  useAttendeeCounts(earlyFairId);
  return fair ? <ReceptionScanner fair={fair} /> : <NoFairScreen title={t('reception.title')} />;
}
