export default function FloorplanScreen() {
  return null;
}
