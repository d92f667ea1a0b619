import * as ExpoNotifications from 'expo-notifications';
import type { Schemas } from '../api/types';

/** `blocked` means that only the system settings can grant the permission. */
export type NotificationPermission = 'undetermined' | 'granted' | 'blocked';
export type PushData = Schemas['PushData'];

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames one Android channel per category. It does nothing on iOS. */
  setChannels(channels: { category: Schemas['PushCategory']; name: string }[]): Promise<void>;
  getPushToken(): Promise<Schemas['PushToken']>;
  /** Sets the predicate that decides whether a push is displayed while the app is open. */
  setDisplayFilter(shouldDisplay: (data: PushData) => boolean): void;
  /** Reports each tap once, starting with the tap that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
  /** Invalidates this phone's push token and removes the displayed notifications. */
  unregister(): Promise<void>;
}

function toNotificationPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

function getPushData({ request }: ExpoNotifications.Notification): PushData {
  return request.content.data as PushData;
}

export function createNativeNotifications(): Notifications {
  let lastTappedId: string | undefined;

  return {
    getPermission: async () =>
      toNotificationPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () =>
      toNotificationPermission(await ExpoNotifications.requestPermissionsAsync()),

    async setChannels(channels) {
      const { HIGH, DEFAULT } = ExpoNotifications.AndroidImportance;
      for (const { category, name } of channels) {
        const importance = category === 'messages' ? HIGH : DEFAULT;
        await ExpoNotifications.setNotificationChannelAsync(category, { name, importance });
      }
    },

    async getPushToken() {
      const { type, data } = await ExpoNotifications.getDevicePushTokenAsync();
      return { platform: type === 'ios' ? 'ios' : 'android', pushToken: String(data) };
    },

    setDisplayFilter(shouldDisplay) {
      ExpoNotifications.setNotificationHandler({
        async handleNotification(notification) {
          const isDisplayed = shouldDisplay(getPushData(notification));
          return {
            shouldShowBanner: isDisplayed,
            shouldShowList: isDisplayed,
            shouldPlaySound: isDisplayed,
            shouldSetBadge: false,
          };
        },
      });
    },

    subscribeToTaps(listener) {
      // The tap that launched the app can arrive both as the last response and as an event.
      function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        if (notification.request.identifier === lastTappedId) return;
        lastTappedId = notification.request.identifier;
        listener(getPushData(notification));
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async unregister() {
      await ExpoNotifications.dismissAllNotificationsAsync();
      await ExpoNotifications.unregisterForNotificationsAsync();
    },
  };
}
