import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Banner, Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationFailure } from '../../components/ConfirmationFailure';
import { Footer } from '../../components/Footer';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';
import { BrandPicker } from '../points/BrandPicker';
import { useBrandSelection } from '../points/useBrandSelection';
import { AttendeeHeading } from './AttendeeHeading';
import { ExitResultCard } from './ExitResultCard';
import { useExitResult } from './useExitResult';

interface ManualExitFormProps {
  reservationId: string;
  preview: Schemas['ManualExitPreview'];
}

export function ManualExitForm({ reservationId, preview }: ManualExitFormProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatTimestamp } = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const selection = useBrandSelection(preview);
  const [idempotencyKey] = useState(() => randomUUID());
  const { result, showResult } = useExitResult();
  const confirmation = api.useMutation('post', '/reservations/{reservationId}/exits', {
    onSuccess: showResult,
  });
  const { isCheckedIn, giftUnitCount, activeBrands, exitedAt } = preview;
  const isOutdated = result?.result === 'selection_outdated';

  function confirmExit(): void {
    confirmation.mutate({
      params: { path: { reservationId } },
      body: { brands: selection.brandIds, idempotencyKey },
    });
  }

  if (!isCheckedIn || (result && !isOutdated)) {
    return (
      <ScrollContent>
        <ExitResultCard
          result={result ?? { result: 'not_checked_in' }}
          dismissLabel={t('common.done')}
          onChange={showResult}
          onDismiss={navigation.goBack}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <Card>
          <AttendeeHeading attendee={preview} unitCount={giftUnitCount} />
        </Card>
        {exitedAt !== null && (
          <Banner
            icon="exit"
            message={t('exitScan.manual.exitedAt', { time: formatTimestamp(exitedAt, today) })}
          />
        )}
        {giftUnitCount > 0 && <Note message={t('exitScan.manual.note')} />}
        {giftUnitCount > 0 && activeBrands.length === 0 ? (
          <Banner icon="warning" message={t('exitScan.manual.noBrands')} />
        ) : (
          <BrandPicker selection={selection} />
        )}
      </ScrollContent>
      <Footer>
        {isOutdated && <Banner icon="refresh" message={t('exitScan.manual.outdated')} />}
        <ConfirmationFailure
          error={confirmation.error}
          unconfirmedMessage={t('exitScan.unconfirmed')}
        />
        <Button
          icon={giftUnitCount > 0 ? 'gift' : 'exit'}
          label={giftUnitCount > 0 ? t('exitScan.issue') : t('exitScan.recordExit')}
          isDisabled={selection.missingCount > 0}
          isBusy={confirmation.isPending}
          onPress={confirmExit}
        />
      </Footer>
    </>
  );
}
