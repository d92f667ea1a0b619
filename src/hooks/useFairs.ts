import type { Schemas } from '../api/types';
import { useServices } from '../services/services';

/** The fairs of today and later, nearest first, with the user's reservation and balance. */
export function useFairs() {
  const { api } = useServices();
  return api.useQuery('get', '/fairs', undefined, {
    select: ({ items }) => items,
    meta: { invalidateOn: ['fairs.changed', 'exhibits.changed', 'points.changed'] },
  });
}

/** Returns the fair with `selectedFairId`, or else the current fair, or else the first one. */
export function selectFair(
  fairs: Schemas['Fair'][],
  selectedFairId?: string | null,
): Schemas['Fair'] | undefined {
  return (
    fairs.find(({ id }) => id === selectedFairId) ??
    fairs.find(({ isCurrent }) => isCurrent) ??
    fairs[0]
  );
}
