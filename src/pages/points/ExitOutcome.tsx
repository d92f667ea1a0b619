import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessMark } from '../../components/SuccessMark';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getJapanTime } from '../../i18n/japanTime';
import { RedemptionCard } from './RedemptionCard';

interface ExitOutcomeProps {
  state: Schemas['ExitState'];
  confirmedAt: string;
  redemption: Schemas['GiftRedemption'] | null;
  onExitAgain(): void;
}

export function ExitOutcome({ state, confirmedAt, redemption, onExitAgain }: ExitOutcomeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <ScrollContent isCentered={!redemption}>
        {!redemption && (
          <SuccessMark
            icon="check"
            title={t('points.exit.recorded')}
            message={t('points.exit.recordedDetail', { time: getJapanTime(confirmedAt) })}
          />
        )}
        {redemption?.status === 'issued' && (
          <SuccessMark
            icon="gift"
            title={t('points.exit.issued', { count: redemption.units })}
            message={t('points.exit.issuedDetail')}
          />
        )}
        {redemption?.status === 'pending' && (
          <EmptyState
            icon="hourglass"
            tone="warning"
            title={t('points.exit.pending', { count: redemption.units })}
            message={t('points.exit.pendingDetail')}
          />
        )}
        {redemption && <RedemptionCard redemption={redemption} />}
        <RowGroup>
          <ListRow
            icon="star"
            title={t('points.exit.remainingBalance')}
            value={<Text isTabular>{t('points.pointCount', { points: state.balance })}</Text>}
          />
        </RowGroup>
        {state.canEarnPoints && (
          <Button
            variant="link"
            isCompact
            label={t('points.exit.exitAgain')}
            onPress={onExitAgain}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </Footer>
    </>
  );
}
