export function NotificationWatcher() {
  return null;
}
