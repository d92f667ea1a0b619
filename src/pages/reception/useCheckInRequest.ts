import { useMutation } from '@tanstack/react-query';
import { isTransientFailure } from '../../api/errors';
import { getResponseData } from '../../api/httpClient';
import { invalidateByEvents } from '../../api/queryClient';
import { useServices } from '../../services/services';
import type { ScanRequest } from './scans';

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;

/** Sends a check-in. Every retry carries the same `scanId`, so a lost `ok` comes back as `ok`. */
export function useCheckInRequest() {
  const { http, queryClient } = useServices();

  async function sendCheckIn({ fairId, scanId, subject }: ScanRequest) {
    const params = { path: { fairId } };
    const response = await ('token' in subject
      ? http.POST('/fairs/{fairId}/check-ins', { params, body: { ...subject, scanId } })
      : http.POST('/fairs/{fairId}/manual-check-ins', { params, body: { ...subject, scanId } }));
    return getResponseData(response);
  }

  return useMutation({
    mutationFn: sendCheckIn,
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientFailure(error),
    retryDelay: RETRY_DELAY_MS,
    onSuccess: () => void invalidateByEvents(queryClient, ['checkIn.changed']),
  });
}
