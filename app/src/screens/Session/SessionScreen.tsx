export default function SessionScreen() {
  return null;
}
