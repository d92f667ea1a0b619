import { useEffect } from 'react';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useFairs } from '../../hooks/useFairs';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useToday } from '../../hooks/useServerTime';
import { useValueChange } from '../../hooks/useValueChange';
import { useServices } from '../../services/services';

const POLL_INTERVAL_MS = 4000;

/**
 * Follows a check-in or an undo by reception. A socket event normally reports it first, but a socket
 * on a crowded network can close undetected, so this also polls on the fair date.
 */
export function useCheckInWatcher(fair: Schemas['Fair'] | undefined): void {
  const { device, queryClient } = useServices();
  const { refetch } = useFairs();
  const isVisible = useIsScreenVisible();
  const isFairToday = useToday() === fair?.date;
  const status = fair?.reservation?.status;
  const shouldPoll = isVisible && isFairToday && (status === 'reserved' || status === 'checked_in');

  useEffect(() => {
    if (!shouldPoll) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldPoll, refetch]);

  useValueChange(status, (newStatus) => {
    if (newStatus === 'checked_in') device.haptics.playFeedback('success');
    // A poll refreshes only the fairs, and the Points tab has queries of its own.
    void invalidateByEvents(queryClient, ['points.changed']);
  });
}
