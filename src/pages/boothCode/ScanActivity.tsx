import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Schemas } from '../../api/types';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Reveal } from '../../components/Reveal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServerTime } from '../../hooks/useServerTime';
import { useValueChange } from '../../hooks/useValueChange';
import { getJapanTime } from '../../i18n/japanTime';
import { useServices } from '../../services/services';

const RECENT_SCAN_MS = 60_000;

/** Plays a haptic for each new scan, because the phone faces the visitor and not the recruiter. */
function useScanFeedback(candidateCount: number): void {
  const { t } = useTranslation();
  const { haptics } = useServices().device;
  const isVisible = useIsScreenVisible();

  useValueChange(candidateCount, (count, previousCount) => {
    if (!isVisible || count < previousCount) return;
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(t('boothCode.justReceived'));
  });
}

/** Today's count and the latest scan. It omits the name, because other visitors see this screen. */
export function ScanActivity({ exhibit }: { exhibit: Schemas['CompanyExhibit'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { candidateCount, latestInterview } = exhibit;
  const isRecent = useServerTime(
    (now) =>
      latestInterview !== null &&
      now.getTime() - Date.parse(latestInterview.createdAt) < RECENT_SCAN_MS,
  );
  useScanFeedback(candidateCount);

  if (!latestInterview) {
    return (
      <RowGroup>
        <ListRow
          icon="users"
          tone="neutral"
          title={t('boothCode.noScans')}
          subtitle={t('boothCode.noScansHint')}
        />
      </RowGroup>
    );
  }

  const time = getJapanTime(latestInterview.createdAt);
  return (
    <Reveal key={latestInterview.id}>
      <RowGroup>
        <ListRow
          icon={isRecent ? 'userTick' : 'users'}
          tone={isRecent ? 'success' : 'teal'}
          title={t('boothCode.todayCount', { count: candidateCount })}
          subtitle={isRecent ? t('boothCode.justReceived') : t('boothCode.latestScan', { time })}
          onPress={() =>
            navigation.navigate('CandidateDetail', { interviewId: latestInterview.id })
          }
        />
      </RowGroup>
    </Reveal>
  );
}
