export default function AssistantScreen() {
  return null;
}
