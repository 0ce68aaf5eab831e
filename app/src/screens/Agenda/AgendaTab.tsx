export default function AgendaTab() {
  return null;
}
