export function NotificationHandler() {
  return null;
}
