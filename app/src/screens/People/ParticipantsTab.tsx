export default function ParticipantsTab() {
  return null;
}
