import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { showToast } from '../../components/Toast';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useServices } from '../../services/services';

/** Retries the redemptions of the given exits one after another, and reports the outcome. */
export function useRedemptionRetry() {
  const { t } = useTranslation();
  const { http, device, queryClient } = useServices();
  const getFailureMessage = useFailureMessage();

  async function retryRedemptions(exits: Schemas['StaffExit'][]) {
    const statuses = [];
    for (const { id } of exits.flatMap(({ redemption }) => redemption ?? [])) {
      const { data } = await http.POST('/redemptions/{redemptionId}/retry', {
        params: { path: { redemptionId: id } },
      });
      statuses.push(data?.redemption?.status);
    }
    return statuses;
  }

  return useMutation({
    mutationFn: retryRedemptions,
    onSuccess(statuses) {
      const count = statuses.filter((status) => status !== 'issued').length;
      device.haptics.playFeedback(count === 0 ? 'success' : 'warning');
      if (count === 0) showToast(t('exitScan.gifts.allIssued'));
      else showToast(t('exitScan.gifts.notIssued', { count }), 'error');
    },
    onError: (error) => showToast(getFailureMessage(error), 'error'),
    onSettled: () => invalidateByEvents(queryClient, ['exit.changed']),
  });
}
