import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useServices } from '../../services/services';
import { useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';

/** Registers for pushes, routes taps and hides pushes for the open chat. It renders nothing. */
export function NotificationHandler() {
  const { notifications } = useServices().device;
  const navigationContainer = use(NavigationContainerRefContext);
  const openNotification = useOpenNotification();
  usePushRegistration();

  useEffect(
    () => notifications.subscribeToTaps(openNotification),
    [notifications, openNotification],
  );

  useEffect(() => {
    notifications.setDisplayFilter((data) => {
      const params: { conversationId?: string } =
        navigationContainer?.getCurrentRoute()?.params ?? {};
      return data.kind !== 'message_received' || data.conversationId !== params.conversationId;
    });
  }, [notifications, navigationContainer]);

  return null;
}
