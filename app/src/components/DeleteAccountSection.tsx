export function DeleteAccountSection() {
  return null;
}
