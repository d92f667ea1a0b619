import { useFairs } from '../../hooks/useFairs';
import { useToday } from '../../hooks/useServerTime';

/** `useFairs` without the fairs whose date has passed since the list was cached. */
export function useUpcomingFairs() {
  const { data, error, isFetching, refetch } = useFairs();
  const today = useToday();
  return { data: data?.filter(({ date }) => date >= today), error, isFetching, refetch };
}
