export function LastSync() {
  return null;
}
