export default function MeetingRequestScreen() {
  return null;
}
