import { useTranslation } from 'react-i18next';
import { Banner, FailureBanner } from '../../components/Banner';
import type { PromptFailure } from '../../device/passkeys';

interface PasskeyFailureBannerProps {
  mutation: { data: PromptFailure | 'success' | undefined; error: unknown };
}

/** Describes a failed request or a failed prompt. A cancelled prompt is not a failure. */
export function PasskeyFailureBanner({ mutation }: PasskeyFailureBannerProps) {
  const { t } = useTranslation();
  const { data: status, error } = mutation;
  if (error) return <FailureBanner error={error} />;
  if (status === undefined || status === 'success' || status === 'cancelled') return null;
  return <Banner icon="info" message={t(`passkeys.failures.${status}`)} />;
}
