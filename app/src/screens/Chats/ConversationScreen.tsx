export default function ConversationScreen() {
  return null;
}
