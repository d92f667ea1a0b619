import type {
  NotificationPermission,
  Notifications,
  PushData,
} from '../../src/device/notifications';
import { createStore } from '../../src/services/store';

/** Notifications without a system service. Tests deliver pushes and taps through its extra members. */
export function createNotificationsStandIn() {
  const permission = createStore<NotificationPermission>('undetermined');
  const pendingTap = createStore<PushData | null>(null);
  let displayFilter: (data: PushData) => boolean = () => true;

  const notifications: Notifications = {
    getPermission: async () => permission.getValue(),
    async requestPermission() {
      if (permission.getValue() === 'undetermined') permission.setValue('granted');
      return permission.getValue();
    },
    setChannels: async () => {},
    getPushToken: async () => ({ platform: 'android', pushToken: 'stand-in-push-token' }),
    setDisplayFilter: (shouldDisplay) => void (displayFilter = shouldDisplay),
    subscribeToTaps(listener) {
      function deliverTap(): void {
        const data = pendingTap.getValue();
        if (!data) return;
        pendingTap.setValue(null);
        listener(data);
      }
      deliverTap();
      return pendingTap.subscribe(deliverTap);
    },
    unregister: async () => {},
  };

  return {
    ...notifications,
    permission,
    tapNotification: pendingTap.setValue,
    wouldDisplay: (data: PushData) => displayFilter(data),
  };
}
