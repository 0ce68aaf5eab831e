export default function ScannerScreen() {
  return null;
}
