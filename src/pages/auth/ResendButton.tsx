import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../services/services';
import { useCodeRequest } from './useCodeRequest';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const { serverClock } = useServices();
  const codeRequest = useCodeRequest();
  const [sentAt, setSentAt] = useState(serverClock.now);
  const seconds = useServerTime((now) =>
    Math.max(RESEND_DELAY_SECONDS - Math.round((now.getTime() - sentAt.getTime()) / 1000), 0),
  );

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess() {
        setSentAt(serverClock.now());
        showToast(t('auth.code.resent'));
      },
    });
  }

  return (
    <>
      <FailureBanner error={codeRequest.error} />
      <Button
        variant="secondary"
        label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
        isDisabled={seconds > 0}
        isBusy={codeRequest.isPending}
        onPress={resendCode}
      />
    </>
  );
}
