export default function ChangesScreen() {
  return null;
}
