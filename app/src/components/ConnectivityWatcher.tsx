export function ConnectivityWatcher() {
  return null;
}
