import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/errors';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { getJapanTime } from '../../i18n/japanTime';
import { useFormat } from '../../i18n/useFormat';
import { getScanState, type Scan } from './scans';

/** Returns the words for `scan`: its result, what to do about it, and one line for a list. */
export function useScanText(scan: Scan) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const getFailureMessage = useFailureMessage();
  const state = getScanState(scan);
  const { attendee, otherFair, tokenPurpose } = scan.outcome ?? {};
  const time = attendee?.checkedInAt ? getJapanTime(attendee.checkedInAt) : '';

  function getMessage(): string | undefined {
    switch (state) {
      case 'pending':
      case 'ok':
        return undefined;
      case 'failed':
        return getFailureMessage(scan.error);
      case 'already_checked_in':
        return t('reception.messages.already_checked_in', { time });
      case 'token_purpose_mismatch':
        return tokenPurpose && t(`scanner.purposeMismatch.${tokenPurpose}`);
      case 'fair_mismatch':
        return (
          otherFair &&
          t('reception.messages.fair_mismatch', {
            fair: formatFairLabel(otherFair),
            venueName: otherFair.venueName,
          })
        );
      default:
        return t(`reception.messages.${state}`);
    }
  }

  const isUnreachable = getFailureCode(scan.error) === 'unreachable';
  const title = isUnreachable ? t('common.offlineTitle') : t(`reception.titles.${state}`);
  const summary = state === 'already_checked_in' ? t('reception.repeatAt', { time }) : title;
  return { title, message: getMessage(), summary };
}
