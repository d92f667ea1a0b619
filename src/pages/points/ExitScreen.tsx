import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useFormat } from '../../i18n/useFormat';
import { ExitCode } from './ExitCode';
import { ExitOutcome } from './ExitOutcome';
import { GiftChoice } from './GiftChoice';
import { GiftChoiceSkeleton } from './GiftChoiceSkeleton';
import { usePointFairs } from './queries';
import { useExitState } from './useExitState';
import { ZeroUnitRequest } from './ZeroUnitRequest';

function ExitStep({ fairId, state }: { fairId: string; state: Schemas['ExitState'] }) {
  const { t } = useTranslation();
  const { request, giftUnitCount } = state;
  // Keyed by the request's state, so that a confirmation by staff ends the seeker's editing.
  const requestKey = `${request?.id}:${request?.status}`;
  const [dismissedRequestKey, setDismissedRequestKey] = useState<string>();
  const isDismissed = dismissedRequestKey === requestKey;
  const dismissRequest = () => setDismissedRequestKey(requestKey);
  const showRequest = () => setDismissedRequestKey(undefined);

  if (!state.isCheckedIn) {
    return (
      <ScrollContent>
        <EmptyState
          icon="ticket"
          title={t('points.exit.notCheckedIn')}
          message={t('points.exit.notCheckedInDetail')}
        />
      </ScrollContent>
    );
  }
  if (request?.status === 'open' && !isDismissed) {
    return <ExitCode state={state} request={request} onChangeGifts={dismissRequest} />;
  }
  if (giftUnitCount > 0) return <GiftChoice fairId={fairId} state={state} onSaved={showRequest} />;
  if (request?.confirmedAt && !isDismissed) {
    return (
      <ExitOutcome
        state={state}
        confirmedAt={request.confirmedAt}
        redemption={request.redemption}
        onExitAgain={dismissRequest}
      />
    );
  }
  return <ZeroUnitRequest fairId={fairId} state={state} onSaved={showRequest} />;
}

export function ExitScreen({ route }: ScreenProps<'Exit'>) {
  const { fairId } = route.params;
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const fair = usePointFairs().data?.find(({ id }) => id === fairId);
  const query = useExitState(fairId);

  return (
    <Screen
      offlineMessage={query.data?.request?.status === 'open' ? t('points.exit.offline') : undefined}
      header={
        <ScreenHeader
          leading="back"
          title={t('points.exit.title')}
          subtitle={fair && formatFairLabel(fair, 'full')}
        />
      }
    >
      <QueryView query={query} skeleton={<GiftChoiceSkeleton />}>
        {(state) => <ExitStep fairId={fairId} state={state} />}
      </QueryView>
    </Screen>
  );
}
