import { useEffect, useRef } from 'react';
import type { Schemas } from '../../api/types';
import { useFairs } from '../../hooks/useFairs';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useToday } from '../../hooks/useServerTime';
import { useServices } from '../../services/services';

const POLL_INTERVAL_MS = 4000;

/**
 * Plays a haptic when reception checks the seeker in. A socket event normally reports that first,
 * but a socket on a crowded network can die unnoticed, so this also polls while a scan is possible.
 */
export function useCheckInWatcher(fair: Schemas['Fair'] | undefined): void {
  const { haptics } = useServices().device;
  const { refetch } = useFairs();
  const isVisible = useIsScreenVisible();
  const isFairToday = useToday() === fair?.date;
  const status = fair?.reservation?.status;
  const previousStatus = useRef(status);
  const shouldPoll = isVisible && isFairToday && status === 'reserved';

  useEffect(() => {
    if (!shouldPoll) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldPoll, refetch]);

  useEffect(() => {
    if (previousStatus.current === 'reserved' && status === 'checked_in') {
      haptics.playFeedback('success');
    }
    previousStatus.current = status;
  }, [status, haptics]);
}
