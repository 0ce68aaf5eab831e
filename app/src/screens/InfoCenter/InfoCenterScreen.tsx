export default function InfoCenterScreen() {
  return null;
}
