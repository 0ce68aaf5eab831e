export default function ChatsTab() {
  return null;
}
