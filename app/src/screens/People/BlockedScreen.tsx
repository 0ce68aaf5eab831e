export default function BlockedScreen() {
  return null;
}
