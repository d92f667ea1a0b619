import { useServices } from '../../services/services';

export function useNotifications() {
  return useServices().api.useInfiniteQuery(
    'get',
    '/me/notifications',
    {},
    {
      initialPageParam: null,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      meta: { invalidateOn: ['notifications.changed'] },
    },
  );
}
