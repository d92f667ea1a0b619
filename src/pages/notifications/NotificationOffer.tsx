export function NotificationOffer() {
  return null;
}
