import { useTranslation } from 'react-i18next';
import { isTransientFailure } from '../../api/errors';
import { Banner, FailureBanner } from '../../components/Banner';

/** A request without a response may have succeeded, so it is not reported as a failure. */
export function ConfirmationFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (error && isTransientFailure(error)) {
    return <Banner icon="offline" message={t('exitScan.unconfirmed')} />;
  }
  return <FailureBanner error={error} />;
}
