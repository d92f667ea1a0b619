import { useCallback, useSyncExternalStore } from 'react';
import { getJapanDate } from '../i18n/japanTime';
import { useServices } from '../services/services';

/**
 * Evaluates `select` on the server's time every `intervalMs`. The component renders again only when
 * the selected value changes.
 */
export function useServerTime<Value extends string | number | boolean>(
  select: (now: Date) => Value,
  intervalMs = 1000,
): Value {
  const { serverClock } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(serverClock.now()));
}

/** Returns today's date in Japan by the server's clock, as YYYY-MM-DD. */
export function useToday(): string {
  return useServerTime(getJapanDate, 10_000);
}
