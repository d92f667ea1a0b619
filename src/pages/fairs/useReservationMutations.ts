import { useTranslation } from 'react-i18next';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { showToast } from '../../components/Toast';
import { useServices, type Services } from '../../services/services';

/** Shows `reservation` on every screen without waiting for the fairs to be refetched. */
function cacheReservation(
  { api, queryClient }: Services,
  fairId: string,
  reservation: Schemas['Reservation'],
): void {
  queryClient.setQueryData<{ items: Schemas['Fair'][] }>(
    api.queryOptions('get', '/fairs').queryKey,
    (list) =>
      list && {
        items: list.items.map((fair) => (fair.id === fairId ? { ...fair, reservation } : fair)),
      },
  );
}

export function useReserveMutation() {
  const services = useServices();
  return services.api.useMutation('put', '/fairs/{fairId}/reservation', {
    onSuccess(reservation, { params }) {
      cacheReservation(services, params.path.fairId, reservation);
      services.device.haptics.playFeedback('success');
    },
    onSettled: () => void invalidateByEvents(services.queryClient, ['fairs.changed']),
  });
}

export function useCancelMutation(reservation: Schemas['Reservation']) {
  const { t } = useTranslation();
  const services = useServices();
  return services.api.useMutation('delete', '/fairs/{fairId}/reservation', {
    onSuccess(_response, { params }) {
      cacheReservation(services, params.path.fairId, { ...reservation, status: 'cancelled' });
      showToast(t('fairs.cancel.done'));
    },
    onSettled: () => void invalidateByEvents(services.queryClient, ['fairs.changed']),
  });
}
