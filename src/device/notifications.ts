export type Notifications = object;

export function createNativeNotifications(): Notifications {
  return {};
}
