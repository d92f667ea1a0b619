import type { Notifications } from '../../src/device/notifications';

export function createNotificationsStandIn(): Notifications {
  return {};
}
