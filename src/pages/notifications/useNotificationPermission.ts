import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/services';

const QUERY_KEY = ['notificationPermission'];

/** The system permission, read again whenever the app returns to the foreground. */
export function useNotificationPermission() {
  const { device, queryClient } = useServices();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: device.notifications.getPermission,
    staleTime: 0,
    meta: { isPersisted: false },
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await device.notifications.requestPermission());
  }

  return { permission, requestPermission };
}
