import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { CATEGORIES_BY_ROLE } from './categories';
import { useNotificationPermission } from './useNotificationPermission';

const REGISTRATION_INTERVAL_MS = 60 * 60 * 1000;

/** Keeps the Android channels and the server's push token current while a user is signed in. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { device, http, session } = useServices();
  const { notifications } = device;
  const { role } = useUser();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    void notifications.setChannels(
      CATEGORIES_BY_ROLE[role].map((category) => ({
        category,
        name: t(`notifications.categories.${category}.title`),
      })),
    );
  }, [notifications, role, t]);

  // As a query, the registration repeats after a reconnect and when the app returns to the
  // foreground, which covers a failed attempt and a token that the system has replaced.
  useQuery({
    queryKey: ['pushRegistration'],
    async queryFn() {
      const pushToken = await notifications.getPushToken();
      await http.PUT('/me/push-token', { body: pushToken });
      return pushToken;
    },
    enabled: permission === 'granted',
    staleTime: REGISTRATION_INTERVAL_MS,
    meta: { isPersisted: false },
  });

  // After a sign-out without a connection, the server still holds the token.
  useEffect(
    () =>
      session.token.subscribe(() => {
        if (session.token.getValue() === null) {
          notifications.unregister().catch(device.crashReporter.captureError);
        }
      }),
    [device, notifications, session],
  );
}
